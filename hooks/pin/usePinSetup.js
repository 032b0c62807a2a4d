import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../context/FeedbackContext";
import { useRuntime } from "../../context/RuntimeContext";
import { usePinVerification } from "./usePinVerification";

/** Returns the PinPad props for `action` ("set", "change" or "remove"), one step at a time. */
export function usePinSetup({ action, onDone }) {
  const { t } = useTranslation("pin");
  const { pinLock } = useRuntime();
  const { showToast } = useFeedback();
  const verification = usePinVerification(pinLock.verifyPin);
  // "current", "new" or "repeat".
  const [step, setStep] = useState(action === "set" ? "new" : "current");
  const [newPin, setNewPin] = useState(null);
  const [setupError, setSetupError] = useState(null);

  async function save(writeChange) {
    try {
      await writeChange();
    } catch {
      setSetupError(t("setup.saveFailed"));
      return;
    }
    onDone();
    showToast({ message: t(`setup.${action}.done`) });
  }

  async function submitCurrentPin(pin) {
    if (!(await verification.verify(pin))) return;
    if (action === "remove") await save(pinLock.removePin);
    else setStep("new");
  }

  function submitNewPin(pin) {
    setNewPin(pin);
    setStep("repeat");
  }

  async function submitRepeatedPin(pin) {
    if (pin === newPin) {
      await save(() => pinLock.setPin(pin));
    } else {
      setSetupError(t("setup.mismatch"));
      setStep("new");
    }
  }

  const submitByStep = { current: submitCurrentPin, new: submitNewPin, repeat: submitRepeatedPin };
  const isVerifying = step === "current";
  return {
    title: t(`setup.steps.${step}`),
    hint: isVerifying ? null : t("setup.warning"),
    error: setupError ?? (isVerifying ? verification.error : null),
    lockoutSecondCount: verification.lockoutSecondCount,
    onComplete(pin) {
      setSetupError(null);
      return submitByStep[step](pin);
    },
  };
}
