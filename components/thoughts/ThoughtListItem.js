import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { CARD_SURFACE_CLASS } from "../ui/Card";
import { Touchable } from "../ui/Touchable";
import { Typography } from "../ui/Typography";

export const ThoughtListItem = memo(function ThoughtListItem({ record }) {
  const { t } = useTranslation("thoughts");
  const { formatTimestamp } = useFormatters();
  const { emotionName, emotionBefore, emotionAfter } = record;
  return (
    <Touchable
      className={`mb-2 gap-1.5 p-4 ${CARD_SURFACE_CLASS}`}
      onPress={() => router.navigate(`/thoughts/${record.id}`)}
    >
      <Typography variant="detail">{formatTimestamp(record.at)}</Typography>
      <Typography variant="control" numberOfLines={2}>
        {record.thought}
      </Typography>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Typography variant="detail" className="shrink">
          {t(`distortions.${record.distortion}.name`)}
        </Typography>
        <View className="shrink rounded-control bg-therapyTint px-2.5 py-1">
          <Typography variant="detail" weight={600} tone="therapy">
            {t("list.emotionChange", { emotionName, emotionBefore, emotionAfter })}
          </Typography>
        </View>
      </View>
    </Touchable>
  );
});
