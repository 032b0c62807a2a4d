/**
 * Reads `keys` and returns `{ pairs, unreadableKeys }`. One bad row rejects a whole multiGet on
 * Android, so after a failure each key is read on its own.
 */
export async function readValues(keyValueStorage, keys) {
  const pairs = await keyValueStorage.multiGet(keys).catch(async () => {
    const results = await Promise.allSettled(keys.map((key) => keyValueStorage.getItem(key)));
    return results.map((result, index) => [keys[index], result.value ?? null]);
  });
  // Every key comes from getAllKeys, so a null value is a failed read.
  return {
    pairs: pairs.filter(([, text]) => text !== null),
    unreadableKeys: pairs.filter(([, text]) => text === null).map(([key]) => key),
  };
}
