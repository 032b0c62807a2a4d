import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Typography } from "../ui/Typography";

/** Repeats an earlier answer of the user's on a later step. */
export function QuotedText({ text }) {
  const { t } = useTranslation("tools");
  return (
    <View className="rounded-control bg-therapyTint px-3.5 py-3">
      <Typography tone="therapy" numberOfLines={6}>
        {t("quote", { text: text.trim() })}
      </Typography>
    </View>
  );
}
