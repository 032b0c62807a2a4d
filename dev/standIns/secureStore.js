import { createKeyValueStorageStandIn } from "./keyValueStorage";

/** Keeps its values unencrypted in `storage`. The default storage can simulate faults. */
export function createSecureStoreStandIn(storage = createKeyValueStorageStandIn(), keyPrefix = "") {
  return {
    storage,
    getItem: (key) => storage.getItem(`${keyPrefix}${key}`),
    setItem: (key, value) => storage.multiSet([[`${keyPrefix}${key}`, value]]),
    removeItem: (key) => storage.multiRemove([`${keyPrefix}${key}`]),
  };
}
