import { advanceLockout, INITIAL_ATTEMPTS, recordFailedAttempt } from "../domain/pin/lockRules";

const COUNTDOWN_INTERVAL_MS = 1000;

// The value in `lockState` stays in force, so a storage failure matters only after a relaunch.
function ignoreError() {}

/** Checks PINs and keeps `lockState.attempts`, which counts wrong entries and the lockout. */
export function createPinVerifier({ clock, pinStorage, lockState }) {
  let countdownTimeoutId;

  function setAttempts(attempts) {
    lockState.setState({ attempts });
    clearTimeout(countdownTimeoutId);
    if (attempts.lockoutRemainingMs === 0) return;
    const delayMs = Math.min(attempts.lockoutRemainingMs, COUNTDOWN_INTERVAL_MS);
    countdownTimeoutId = setTimeout(refreshLockout, delayMs);
  }

  function saveAttempts(attempts) {
    setAttempts(attempts);
    return pinStorage.writeAttempts(attempts).catch(ignoreError);
  }

  function refreshLockout() {
    const { attempts } = lockState.getState();
    if (attempts.lockoutRemainingMs > 0) saveAttempts(advanceLockout(attempts, clock.getNowMs()));
  }

  /** Resolves to "correct", "incorrect", "lockedOut" or, if the hash is unreadable, "unavailable". */
  async function verifyPin(pin) {
    refreshLockout();
    if (lockState.getState().attempts.lockoutRemainingMs > 0) return "lockedOut";
    const isMatch = await pinStorage.isMatchingPin(pin).catch(() => null);
    if (isMatch === null) return "unavailable";
    const { attempts } = lockState.getState();
    await saveAttempts(
      isMatch ? INITIAL_ATTEMPTS : recordFailedAttempt(attempts, clock.getNowMs()),
    );
    return isMatch ? "correct" : "incorrect";
  }

  return {
    verifyPin,
    refreshLockout,
    async loadAttempts() {
      await pinStorage.readAttempts().then(setAttempts, ignoreError);
      refreshLockout();
    },
    resetAttempts: () => setAttempts(INITIAL_ATTEMPTS),
    stop: () => clearTimeout(countdownTimeoutId),
  };
}
