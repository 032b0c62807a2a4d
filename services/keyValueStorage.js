import AsyncStorage from "@react-native-async-storage/async-storage";

// `clear` is not exposed: on iOS it drops the exclude-from-backup flag until the next launch.
export const keyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItem: (key) => AsyncStorage.getItem(key),
  multiGet: (keys) => AsyncStorage.multiGet(keys),
  multiSet: (pairs) => AsyncStorage.multiSet(pairs),
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
};
