import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { PIN_LENGTH } from "../../domain/pin/lockRules";
import { usePinInput } from "../../hooks/pin/usePinInput";
import { Typography } from "../ui/Typography";
import { Keypad } from "./Keypad";

function DigitDots({ digitCount }) {
  const { t } = useTranslation("pin");
  return (
    <View
      accessible
      role="img"
      aria-label={t("progress", { entered: digitCount, total: PIN_LENGTH })}
      className="flex-row gap-5"
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          className={`h-4 w-4 rounded-full border-[1.5px] ${index < digitCount ? "border-textStrong bg-textStrong" : "border-controlBorder bg-transparent"}`}
        />
      ))}
    </View>
  );
}

/** A prompt, the dots and the keypad. `error` replaces `hint`; a lockout disables the keypad. */
export function PinPad({
  title,
  titleVariant = "prompt",
  hint,
  error,
  lockoutSecondCount,
  onComplete,
}) {
  const { t } = useTranslation("pin");
  const { digitCount, addDigit, removeDigit } = usePinInput(onComplete);
  const isLockedOut = lockoutSecondCount > 0;

  // Screen-reader focus stays on the keypad, so a new step or error must be announced.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(error ?? title);
  }, [error, title]);

  return (
    <View className="gap-2">
      <Typography variant={titleVariant} role="heading" className="text-center">
        {title}
      </Typography>
      <View className="min-h-9 items-center justify-center">
        {isLockedOut ? (
          <Typography variant="heading" role="timer" className="text-center">
            {t("countdown", { count: lockoutSecondCount })}
          </Typography>
        ) : (
          <DigitDots digitCount={digitCount} />
        )}
      </View>
      <Typography
        variant="detail"
        tone={error ? "danger" : "textSubtle"}
        className="min-h-10 px-4 text-center"
      >
        {error ?? hint}
      </Typography>
      <Keypad isDisabled={isLockedOut} onDigit={addDigit} onDelete={removeDigit} />
    </View>
  );
}
