import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MAX_FAILED_ATTEMPT_COUNT } from "../../domain/pin/lockRules";
import { useLockState } from "./useLockState";

/**
 * Wraps `checkPin` (pinLock.unlock or pinLock.verifyPin). Returns `verify(pin)`, which resolves to
 * whether the PIN is correct, and the `error` and `lockoutSecondCount` props of a PinPad.
 */
export function usePinVerification(checkPin) {
  const { t } = useTranslation("pin");
  const { failedAttemptCount, lockoutRemainingMs } = useLockState((state) => state.attempts);
  const [lastResult, setLastResult] = useState(null);
  const lockoutSecondCount = Math.ceil(lockoutRemainingMs / 1000);

  async function verify(pin) {
    const result = await checkPin(pin);
    setLastResult(result);
    return result === "correct";
  }

  function getError() {
    if (lockoutSecondCount > 0) return t("lockedOut");
    if (lastResult === "unavailable") return t("unavailable");
    if (lastResult !== "incorrect" || failedAttemptCount === 0) return null;
    return t("incorrect", { count: MAX_FAILED_ATTEMPT_COUNT - failedAttemptCount });
  }

  return { verify, error: getError(), lockoutSecondCount };
}
