// A snapshot is all stored data, by name: a document's value, or for a collection
// `{ partitions: { [partition]: records }, partitionById: Map }`.
import { COLLECTIONS, DOCUMENTS } from "../domain/dataModel";
import { groupBy, mapValues } from "../utils/collections";
import { getPartition, parseDataKey, SINGLE_PARTITION } from "./keys";
import { parseDocument, parsePartition } from "./validation";

function createCollection(name, records) {
  const recordsByPartition = groupBy(records, (record) => getPartition(name, record));
  const partitionById = new Map();
  for (const [partition, partitionRecords] of recordsByPartition) {
    for (const record of partitionRecords) partitionById.set(record.id, partition);
  }
  return { partitions: Object.fromEntries(recordsByPartition), partitionById };
}

/** Builds a snapshot from a valid dataset: `{ collections: { [name]: records }, ...documents }`. */
export function createSnapshot({ collections = {}, ...documents } = {}) {
  return {
    ...mapValues(COLLECTIONS, (_, name) => createCollection(name, collections[name] ?? [])),
    ...mapValues(DOCUMENTS, ({ defaultValue }, name) => documents[name] ?? defaultValue),
  };
}

/** Returns `snapshot` as the `{ name, partition, value }` entries that are stored. */
export function listSnapshotEntries(snapshot) {
  const documentEntries = Object.keys(DOCUMENTS).map((name) => ({
    name,
    partition: SINGLE_PARTITION,
    value: snapshot[name],
  }));
  const partitionEntries = Object.keys(COLLECTIONS).flatMap((name) =>
    Object.entries(snapshot[name].partitions).map(([partition, value]) => ({
      name,
      partition,
      value,
    })),
  );
  return [...documentEntries, ...partitionEntries];
}

/**
 * Validates stored `[key, text]` pairs. Returns the snapshot of everything valid, and for each
 * value with invalid content a rejection: `{ key, rejectedValues, entry }`.
 */
export function parseSnapshot(pairs) {
  const snapshot = createSnapshot();
  const rejections = [];
  for (const [key, text] of pairs) {
    const { name, partition } = parseDataKey(key);
    let result;
    if (name in DOCUMENTS) {
      result = parseDocument({ name, text });
      snapshot[name] = result.value;
    } else if (name in COLLECTIONS) {
      result = parsePartition({
        name,
        partition,
        text,
        partitionById: snapshot[name].partitionById,
      });
      snapshot[name].partitions[partition] = result.value;
    }
    if (result?.rejectedValues.length > 0) {
      const entry = { name, partition, value: result.value };
      rejections.push({ key, rejectedValues: result.rejectedValues, entry });
    }
  }
  return { snapshot, rejections };
}
