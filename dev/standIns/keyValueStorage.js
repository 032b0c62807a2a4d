/**
 * In-memory storage with the faults of a phone. `unreadableKeys` reject a read. Once
 * `remainingWriteCount` keys have been written or removed, every write rejects, also part-way
 * through a multiSet, as on iOS.
 */
export function createKeyValueStorageStandIn(initialValues = {}) {
  const valueByKey = new Map(Object.entries(initialValues));

  function read(key) {
    if (storage.unreadableKeys.has(key)) throw new Error(`Simulated read failure for key ${key}`);
    return valueByKey.get(key) ?? null;
  }

  function countWrite(key) {
    if (storage.remainingWriteCount <= 0) throw new Error(`Simulated write failure for key ${key}`);
    storage.remainingWriteCount -= 1;
  }

  const storage = {
    valueByKey,
    unreadableKeys: new Set(),
    remainingWriteCount: Infinity,
    getAllKeys: async () => [...valueByKey.keys()],
    getItem: async (key) => read(key),
    multiGet: async (keys) => keys.map((key) => [key, read(key)]),
    async multiSet(pairs) {
      for (const [key, value] of pairs) {
        countWrite(key);
        valueByKey.set(key, value);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        countWrite(key);
        valueByKey.delete(key);
      }
    },
  };
  return storage;
}
