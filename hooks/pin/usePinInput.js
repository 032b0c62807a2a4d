import { useRef, useState } from "react";
import { useServices } from "../../context/RuntimeContext";
import { PIN_LENGTH } from "../../domain/pin/lockRules";

/** Collects digits. With the last one it awaits `onComplete(pin)` and then starts again. */
export function usePinInput(onComplete) {
  const { haptics } = useServices();
  // A ref, so that two taps within one render both count.
  const digitsRef = useRef("");
  const [digitCount, setDigitCount] = useState(0);

  function setDigits(digits) {
    digitsRef.current = digits;
    setDigitCount(digits.length);
  }

  async function addDigit(digit) {
    if (digitsRef.current.length === PIN_LENGTH) return;
    haptics.playSelection();
    setDigits(digitsRef.current + digit);
    if (digitsRef.current.length < PIN_LENGTH) return;
    await onComplete(digitsRef.current);
    setDigits("");
  }

  function removeDigit() {
    if (digitsRef.current.length < PIN_LENGTH) setDigits(digitsRef.current.slice(0, -1));
  }

  return { digitCount, addDigit, removeDigit };
}
