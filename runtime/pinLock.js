import { createStore } from "zustand/vanilla";
import { hasBackgroundTimedOut, INITIAL_ATTEMPTS } from "../domain/pin/lockRules";
import { createPinStorage } from "../storage/pinStorage";
import { updateDeviceSettings } from "../store/settings";
import { createPinVerifier } from "./pinVerifier";

const UNLOCKED_STATE = { isLocked: false, isLockedSinceLaunch: false };

/**
 * The app is locked at launch if deviceSettings.isPinEnabled is true or a hash is stored, so damage
 * to either one never opens it. The hash is written before the flag and removed after it, so an
 * interruption never leaves the flag without a PIN that unlocks.
 */
export function createPinLock({ services, store }) {
  const { appState, clock } = services;
  const pinStorage = createPinStorage(services);
  const state = createStore(() => ({
    ...UNLOCKED_STATE,
    // True while a PIN is set and the app is not in the foreground.
    isObscured: false,
    attempts: INITIAL_ATTEMPTS,
    // Counts the resets that ended a lock, after which the hidden screens must be discarded.
    forgottenPinCount: 0,
  }));
  const verifier = createPinVerifier({ clock, pinStorage, lockState: state });
  const isPinEnabled = () => store.getState().deviceSettings.isPinEnabled;
  let hadCredentialAtLaunch = false;
  let backgroundedAtMs = null;

  function applyLaunchLock({ isFreshInstall }) {
    if (isFreshInstall) {
      // iOS keeps secure-store values after an uninstall.
      verifier.resetAttempts();
      pinStorage.clear().catch((error) => console.warn(error));
      return;
    }
    const isLocked = isPinEnabled() || hadCredentialAtLaunch;
    state.setState({ isLocked, isLockedSinceLaunch: isLocked });
    if (hadCredentialAtLaunch && !isPinEnabled()) {
      updateDeviceSettings(store, { isPinEnabled: true });
    }
  }

  function handleAppStatus(status) {
    verifier.refreshLockout();
    if (status === "background") backgroundedAtMs ??= clock.getNowMs();
    if (status !== "active") {
      state.setState({ isObscured: isPinEnabled() });
      return;
    }
    const hasTimedOut =
      backgroundedAtMs !== null && hasBackgroundTimedOut(clock.getNowMs() - backgroundedAtMs);
    backgroundedAtMs = null;
    state.setState(({ isLocked }) => ({
      isLocked: isLocked || (hasTimedOut && isPinEnabled()),
      isObscured: false,
    }));
  }

  function start() {
    const unsubscribeFromAppState = appState.subscribe(handleAppStatus);
    // The listener is synchronous, so the lock is set before React renders the loaded data.
    const unsubscribeFromStore = store.subscribe((storeState) => {
      if (storeState.loadStatus !== "ready") return;
      unsubscribeFromStore();
      applyLaunchLock(storeState);
    });
    return () => {
      unsubscribeFromAppState();
      unsubscribeFromStore();
      verifier.stop();
    };
  }

  /** Reads the secure store. It must finish before store.load starts. */
  async function load() {
    // After a read error, isPinEnabled alone decides.
    hadCredentialAtLaunch = await pinStorage.hasCredential().catch(() => false);
    await verifier.loadAttempts();
  }

  /** Resolves to the result of verifyPin. */
  async function unlock(pin) {
    const result = await verifier.verifyPin(pin);
    if (result === "correct") state.setState(UNLOCKED_STATE);
    return result;
  }

  /** Sets or changes the PIN. Rejects, with nothing changed, if the hash cannot be stored. */
  async function setPin(pin) {
    await pinStorage.writePin(pin);
    await updateDeviceSettings(store, { isPinEnabled: true });
  }

  /** Rejects, with the PIN still set, if either write fails. */
  async function removePin() {
    try {
      const isSaved = await updateDeviceSettings(store, { isPinEnabled: false });
      if (!isSaved) throw new Error("Cannot store isPinEnabled false");
      await pinStorage.clear();
    } catch (error) {
      await updateDeviceSettings(store, { isPinEnabled: true });
      throw error;
    }
  }

  /** Empties the secure store and unlocks. Call it only after all data has been deleted. */
  async function reset() {
    verifier.resetAttempts();
    await pinStorage.clear();
    state.setState(({ isLocked, forgottenPinCount }) => ({
      ...UNLOCKED_STATE,
      forgottenPinCount: forgottenPinCount + Number(isLocked),
    }));
  }

  return { state, start, load, verifyPin: verifier.verifyPin, unlock, setPin, removePin, reset };
}
