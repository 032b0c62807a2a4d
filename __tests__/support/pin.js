import { createHash, randomUUID } from "node:crypto";
import { createPinStorage } from "../../storage/pinStorage";
import { updateDeviceSettings } from "../../store/settings";
import { createTestServices, loadStore } from "./createTestRuntime";
import { launchApp, press } from "./renderApp";

export const PIN = "2580";
const WRONG_PIN = "1111";
export const CREDENTIAL_KEY = "cairnwell.pin.credential";

/** Web Crypto hashes on another thread, which fake timers cannot wait for. */
export const synchronousCrypto = {
  createId: () => randomUUID(),
  computeSha256: async (text) => createHash("sha256").update(text).digest("hex"),
};

/** Returns the services of createTestServices(options), with PIN set. */
export async function createLockedServices(options = {}) {
  const services = await createTestServices({
    ...options,
    services: { crypto: synchronousCrypto, ...options.services },
  });
  await createPinStorage(services).writePin(PIN);
  await updateDeviceSettings(await loadStore(services), { isPinEnabled: true });
  return services;
}

export async function renderLockedApp({ path, ...options } = {}) {
  return launchApp(await createLockedServices(options), path);
}

export async function renderUnlockedApp(options) {
  const runtime = await renderLockedApp(options);
  await enterPin(PIN);
  return runtime;
}

export async function enterPin(pin) {
  for (const digit of pin) await press(digit);
}

export async function enterWrongPin(attemptCount) {
  await enterPin(WRONG_PIN.repeat(attemptCount));
}
