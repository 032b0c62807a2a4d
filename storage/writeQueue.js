import { memoizeByIdentity } from "../utils/memoize";

// A tap changes one record of a month, so the JSON of the others is reused.
const serializeRecord = memoizeByIdentity(JSON.stringify);

function serializeValue(value) {
  return Array.isArray(value) ? `[${value.map(serializeRecord).join()}]` : JSON.stringify(value);
}

/**
 * Serialises all access to `keyValueStorage`. A staged value stays pending until a flush stores it,
 * so a failed write is retried by the next flush.
 */
export function createWriteQueue(keyValueStorage) {
  const pendingByKey = new Map();
  let lastTask = Promise.resolve();

  /** Runs `task` after every earlier task has settled. */
  function enqueueTask(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  }

  /** `movedRecords` are the records that have left the list `value` for another key. */
  function stage(key, value, movedRecords = []) {
    const earlierRecords = pendingByKey.get(key)?.movedRecords ?? [];
    pendingByKey.set(key, { key, value, movedRecords: [...earlierRecords, ...movedRecords] });
  }

  function writeBatch(batch, getValue) {
    return keyValueStorage.multiSet(
      batch.map((write) => [write.key, serializeValue(getValue(write))]),
    );
  }

  // multiSet can stop part-way on iOS, so a moved record stays in its old value until every new
  // value is stored. An interruption then leaves it twice, which a load resolves, and never lost.
  async function writePendingValues() {
    const batch = [...pendingByKey.values()];
    if (batch.length === 0) return;
    const hasMovedRecords = (write) => write.movedRecords.length > 0;
    await writeBatch(batch, (write) =>
      hasMovedRecords(write) ? [...write.value, ...write.movedRecords] : write.value,
    );
    if (batch.some(hasMovedRecords))
      await writeBatch(batch.filter(hasMovedRecords), (write) => write.value);
    for (const write of batch) {
      // A value that was staged during the write is newer and stays pending.
      if (pendingByKey.get(write.key) === write) pendingByKey.delete(write.key);
    }
  }

  return {
    enqueueTask,
    stage,
    discardPending: () => pendingByKey.clear(),
    flush: () => enqueueTask(writePendingValues),
  };
}
