import { delMany, get, getMany, keys, setMany } from "idb-keyval";

/** AsyncStorage in a browser is localStorage, whose 5 MB cannot hold years of data. */
export const indexedDbStorage = {
  getAllKeys: () => keys(),
  getItem: async (key) => (await get(key)) ?? null,
  async multiGet(requestedKeys) {
    const values = await getMany(requestedKeys);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (pairs) => setMany(pairs),
  multiRemove: (removedKeys) => delMany(removedKeys),
};
