import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Typography } from "./Typography";

/** Open it with `useFeedback().requestConfirmation`. */
export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  alternativeLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onAlternative,
  onCancel,
  onClose,
}) {
  const { t } = useTranslation();
  // The buttons stay on screen during the closing animation, so only the first tap counts.
  const isAnsweredRef = useRef(false);

  function answer(callback) {
    if (isAnsweredRef.current) return;
    isAnsweredRef.current = true;
    onClose();
    callback?.();
  }

  return (
    <Sheet title={title} onClose={() => answer(onCancel)}>
      <Typography>{message}</Typography>
      <View className="gap-2 pt-2">
        <Button
          variant={isDestructive ? "danger" : "primary"}
          label={confirmLabel}
          onPress={() => answer(onConfirm)}
        />
        {alternativeLabel && (
          <Button
            variant="secondary"
            label={alternativeLabel}
            onPress={() => answer(onAlternative)}
          />
        )}
        <Button
          variant="plain"
          label={cancelLabel ?? t("cancel")}
          onPress={() => answer(onCancel)}
        />
      </View>
    </Sheet>
  );
}
