import { createStandInServices } from "../../dev/createStandInServices";
import { COLLECTIONS, DOCUMENTS } from "../../domain/dataModel";
import { createRuntime } from "../../runtime/createRuntime";
import { createAppStore } from "../../store/createAppStore";
import { mapValues } from "../../utils/collections";

const runtimes = [];

afterEach(() => runtimes.splice(0).forEach((runtime) => runtime.stop()));

/** Returns a loaded store on the storage of `services`, as a relaunch would. */
export async function loadStore(services) {
  const store = createAppStore(services);
  await store.load();
  return store;
}

/**
 * Returns stand-in services whose storage holds `collections`, `relapsePlan` and `settings`.
 * Onboarding is complete unless `settings` says otherwise. `services` replaces stand-ins.
 */
export async function createTestServices({
  collections = {},
  relapsePlan = null,
  settings,
  now,
  timeZone = "UTC",
  services,
} = {}) {
  if (now) jest.setSystemTime(new Date(now));
  const testServices = { ...createStandInServices(), ...services };
  testServices.clock.timeZone = timeZone;
  const store = await loadStore(testServices);
  await store.replaceAll({
    collections: mapValues(collections, (records, name) =>
      records.map((record) => COLLECTIONS[name].schema.parse(record)),
    ),
    relapsePlan: DOCUMENTS.relapsePlan.schema.parse(relapsePlan),
    settings: DOCUMENTS.settings.schema.parse({
      onboarded: true,
      disclaimerAccepted: true,
      ...settings,
    }),
  });
  return testServices;
}

/** Returns a runtime on `services` that is stopped after the test. */
export function createTestRuntime(services) {
  const runtime = createRuntime(services);
  runtimes.push(runtime);
  return runtime;
}

/** Returns a started runtime with no UI. `options` are those of createTestServices. */
export async function startTestRuntime(options) {
  const runtime = createTestRuntime(await createTestServices(options));
  await runtime.start();
  await jest.advanceTimersByTimeAsync(0);
  return runtime;
}
