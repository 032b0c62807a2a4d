import { createAppStore } from "../../store/createAppStore";
import { mapValues } from "../../utils/collections";
import { generateDataset } from "../demoData/generateDataset";

export const DEMO_SIZE = { habitCount: 4, dayCount: 240 };
const SEEDED_MARKER_KEY = "seeded";

function createPrefixedStorage(storage, prefix) {
  const addPrefix = (key) => `${prefix}${key}`;
  const removePrefix = (key) => key.slice(prefix.length);
  return {
    getAllKeys: async () =>
      (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).map(removePrefix),
    getItem: (key) => storage.getItem(addPrefix(key)),
    multiGet: async (keys) =>
      (await storage.multiGet(keys.map(addPrefix))).map(([key, value]) => [
        removePrefix(key),
        value,
      ]),
    multiSet: (pairs) => storage.multiSet(pairs.map(([key, value]) => [addPrefix(key), value])),
    multiRemove: (keys) => storage.multiRemove(keys.map(addPrefix)),
  };
}

async function seedStorage(services, size) {
  if (await services.keyValueStorage.getItem(SEEDED_MARKER_KEY)) return;
  const store = createAppStore(services);
  await store.load();
  await store.replaceAll(
    generateDataset({ ...size, nowMs: store.getNowMs(), timeZone: store.getState().timeZone }),
  );
  await services.keyValueStorage.multiSet([[SEEDED_MARKER_KEY, "true"]]);
}

// Each scenario has its own key prefix, so it never touches data that was entered without it.
export function createDataScenario(size, name) {
  return (services) => {
    const storage = createPrefixedStorage(services.keyValueStorage, `scenario/${name}/`);
    const seeding = seedStorage({ ...services, keyValueStorage: storage }, size);
    return {
      keyValueStorage: mapValues(
        storage,
        (method) => (argument) => seeding.then(() => method(argument)),
      ),
    };
  };
}

export const DATA_SCENARIOS = mapValues(
  {
    empty: { habitCount: 0, dayCount: 0 },
    week: { habitCount: 2, dayCount: 7 },
    demo: DEMO_SIZE,
    "one-year": { habitCount: 12, dayCount: 365 },
    "three-years": { habitCount: 30, dayCount: 3 * 365 },
    "five-years": { habitCount: 12, dayCount: 5 * 365 },
  },
  createDataScenario,
);
