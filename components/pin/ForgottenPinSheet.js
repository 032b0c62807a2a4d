import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../ui/Button";
import { OptionCard } from "../ui/OptionCard";
import { Sheet } from "../ui/Sheet";
import { Typography } from "../ui/Typography";

/** The checkbox keeps repeated taps on "Forgot PIN" from reaching the delete button. */
export function ForgottenPinSheet({ onDelete, onClose }) {
  const { t } = useTranslation("pin");
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  function handleDelete() {
    onClose();
    onDelete();
  }

  return (
    <Sheet title={t("forgot.title")} onClose={onClose}>
      <Typography>{t("forgot.message")}</Typography>
      <OptionCard
        role="checkbox"
        title={t("forgot.acknowledge")}
        isSelected={isAcknowledged}
        onPress={() => setIsAcknowledged(!isAcknowledged)}
      />
      <View className="gap-2 pt-2">
        <Button
          variant="danger"
          label={t("settings:deleteAll.confirm.action")}
          disabled={!isAcknowledged}
          onPress={handleDelete}
        />
        <Button variant="plain" label={t("forgot.cancel")} onPress={onClose} />
      </View>
    </Sheet>
  );
}
