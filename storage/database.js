import {
  createDataKey,
  createQuarantineKey,
  isDataKey,
  KEY_PREFIX,
  MANIFEST_KEY,
  parseDataKey,
} from "./keys";
import { createManifest, readManifest } from "./manifest";
import { readValues } from "./readValues";
import { listSnapshotEntries, parseSnapshot } from "./snapshot";
import { createWriteQueue } from "./writeQueue";

// Bounds the size of one native call during an import.
const IMPORT_BATCH_SIZE = 24;

/** The only reader and writer of `keyValueStorage`. */
export function createDatabase({ keyValueStorage, createId }) {
  const queue = createWriteQueue(keyValueStorage);
  let manifest = null;
  let isManifestStored = false;

  async function listKeys() {
    return (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  }

  function isCurrentDataKey(key) {
    return isDataKey(key) && parseDataKey(key).generation === manifest.generation;
  }

  async function removeKeys(keys) {
    if (keys.length > 0) await keyValueStorage.multiRemove(keys);
  }

  // A failure is ignored because the keys are unreferenced and the next load removes them.
  async function removeStaleGenerations() {
    const isStale = (key) =>
      isDataKey(key) && !isCurrentDataKey(key) && !manifest.retainedKeys.includes(key);
    await listKeys()
      .then((keys) => removeKeys(keys.filter(isStale)))
      .catch(() => {});
  }

  /** Stages `{ name, partition, value, movedRecords? }` entries for the next flush. */
  function stage(entries) {
    if (!isManifestStored) queue.stage(MANIFEST_KEY, manifest);
    isManifestStored = true;
    for (const entry of entries) {
      queue.stage(createDataKey(manifest.generation, entry), entry.value, entry.movedRecords);
    }
  }

  // The rejected values are stored before the value that held them is rewritten.
  async function quarantine(rejections) {
    if (rejections.length === 0) return;
    await keyValueStorage.multiSet(
      rejections.map(({ key, rejectedValues }) => [
        createQuarantineKey(createId()),
        JSON.stringify({ key, rejectedValues }),
      ]),
    );
    stage(rejections.map(({ entry }) => entry));
  }

  async function load() {
    const keys = await listKeys();
    ({ manifest, isStored: isManifestStored } = await readManifest({
      keyValueStorage,
      keys,
      createId,
    }));
    const dataKeys = keys.filter(isCurrentDataKey).sort();
    const { pairs, unreadableKeys } = await readValues(keyValueStorage, dataKeys);
    const { snapshot, rejections } = parseSnapshot(pairs);
    await quarantine(rejections);
    await removeStaleGenerations();
    return {
      snapshot,
      unreadableKeys,
      quarantinedCount: rejections.flatMap(({ rejectedValues }) => rejectedValues).length,
      isFreshInstall: keys.length === 0,
    };
  }

  async function switchGeneration(nextManifest) {
    try {
      await keyValueStorage.multiSet([[MANIFEST_KEY, JSON.stringify(nextManifest)]]);
    } catch (error) {
      // A write that reports failure may have been applied, so the next flush restores the manifest.
      queue.stage(MANIFEST_KEY, manifest);
      throw error;
    }
    manifest = nextManifest;
    isManifestStored = true;
    queue.discardPending();
  }

  async function replaceAll({ snapshot, retainedKeys = [], onProgress, onReplaced }) {
    // Without a stored manifest, a partly written generation would be loaded as the current one.
    await keyValueStorage.multiSet([[MANIFEST_KEY, JSON.stringify(manifest)]]);
    await removeStaleGenerations();
    const generation = createId();
    const entries = listSnapshotEntries(snapshot);
    for (let index = 0; index < entries.length; index += IMPORT_BATCH_SIZE) {
      onProgress?.(index / entries.length);
      const batch = entries.slice(index, index + IMPORT_BATCH_SIZE);
      await keyValueStorage.multiSet(
        batch.map((entry) => [createDataKey(generation, entry), JSON.stringify(entry.value)]),
      );
    }
    await switchGeneration(createManifest(generation, [...manifest.retainedKeys, ...retainedKeys]));
    onReplaced();
    await removeStaleGenerations();
  }

  // The switch to an empty generation comes first, so an interruption never leaves partial data.
  async function deleteAll({ onDeleted }) {
    await switchGeneration(createManifest(createId()));
    onDeleted();
    await removeKeys((await listKeys()).filter((key) => key !== MANIFEST_KEY));
    isManifestStored = false;
    await removeKeys([MANIFEST_KEY]);
  }

  return {
    stage,
    flush: queue.flush,
    load: () => queue.enqueueTask(load),
    /** Stores `snapshot` in place of all data, or rejects and leaves the stored data unchanged. */
    replaceAll: (options) => queue.enqueueTask(() => replaceAll(options)),
    deleteAll: (options) => queue.enqueueTask(() => deleteAll(options)),
  };
}
