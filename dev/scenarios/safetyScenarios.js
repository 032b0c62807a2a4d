import { createPinStorage } from "../../storage/pinStorage";
import { mapValues } from "../../utils/collections";
import { createFakeAdBanner } from "../fakeAd";
import { createFakeCrisisSource } from "../fakeCrisis";
import { createNetworkStandIn } from "../standIns/network";
import { createSecureStoreStandIn } from "../standIns/secureStore";
import { createDataScenario, DEMO_SIZE } from "./dataScenarios";

const DEMO_PIN = "1234";
const SEEDED_MARKER_KEY = "seeded";

async function seedDemoPin(services) {
  if (await services.secureStore.getItem(SEEDED_MARKER_KEY)) return;
  await createPinStorage(services).writePin(DEMO_PIN);
  await services.secureStore.setItem(SEEDED_MARKER_KEY, "true");
}

function lockDemoData(services) {
  const { keyValueStorage } = createDataScenario(DEMO_SIZE, "locked")(services);
  const { getItem, setItem, removeItem } = createSecureStoreStandIn(keyValueStorage, "secure/");
  const secureStore = { getItem, setItem, removeItem };
  const seeding = seedDemoPin({ ...services, secureStore });
  const waitForSeeding = (method) => (key, value) => seeding.then(() => method(key, value));
  return { keyValueStorage, secureStore: mapValues(secureStore, waitForSeeding) };
}

export const SAFETY_SCENARIOS = {
  locked: lockDemoData,
  offline: () => ({ network: createNetworkStandIn({ isOnline: false }) }),
  "crisis-record": () => ({ crisisSource: createFakeCrisisSource("record") }),
  "crisis-slow": () => ({ crisisSource: createFakeCrisisSource("slow") }),
  "crisis-error": () => ({ crisisSource: createFakeCrisisSource("error") }),
  "crisis-403": () => ({ crisisSource: createFakeCrisisSource("forbidden") }),
  ad: () => ({ AdBanner: createFakeAdBanner() }),
  "ad-refused": () => ({ AdBanner: createFakeAdBanner("refused") }),
};
