/**
 * Serialises all access to `keyValueStorage`. A staged value stays pending until a flush stores it,
 * so a failed write is retried by the next flush.
 */
export function createWriteQueue(keyValueStorage) {
  const pendingValueByKey = new Map();
  let lastTask = Promise.resolve();

  /** Runs `task` after every earlier task has settled. */
  function runExclusive(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  }

  async function writePendingValues() {
    const batch = [...pendingValueByKey];
    if (batch.length === 0) return;
    await keyValueStorage.multiSet(batch.map(([key, value]) => [key, JSON.stringify(value)]));
    for (const [key, value] of batch) {
      // A value that was staged during the write is newer and stays pending.
      if (pendingValueByKey.get(key) === value) pendingValueByKey.delete(key);
    }
  }

  return {
    runExclusive,
    stage: (key, value) => pendingValueByKey.set(key, value),
    discardPending: () => pendingValueByKey.clear(),
    flush: () => runExclusive(writePendingValues),
  };
}
