import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { listBandRanges } from "../../domain/screeners/interpretation";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { useSetting } from "../../hooks/useSetting";
import { Typography } from "../ui/Typography";

/** The bands of `type` from lowest to highest, with `band` raised and coloured. */
export function BandScale({ type, band }) {
  const { t } = useTranslation("screeners");
  const areScoresHidden = useSetting("areScoresHidden");
  const isCompact = useIsCompactLayout();
  const ranges = listBandRanges(type);
  const bandIndex = ranges.findIndex((range) => range.band === band);
  return (
    <View
      accessible
      role="img"
      aria-label={t("result.scale", { position: bandIndex + 1, total: ranges.length })}
      className="gap-1.5"
    >
      <View className="flex-row items-center gap-1">
        {ranges.map((range, index) => (
          <View
            key={range.band}
            className={`flex-1 rounded-full ${index === bandIndex ? "h-4 bg-therapy" : "h-2 bg-divider"}`}
          />
        ))}
      </View>
      {areScoresHidden || isCompact ? (
        <View className="flex-row justify-between gap-3">
          <Typography variant="detail">{t(`bands.${ranges[0].band}`)}</Typography>
          <Typography variant="detail">{t(`bands.${ranges.at(-1).band}`)}</Typography>
        </View>
      ) : (
        <View className="flex-row gap-1">
          {ranges.map((range, index) => (
            <Typography
              key={range.band}
              variant="detail"
              tone={index === bandIndex ? "textStrong" : "textSubtle"}
              className="flex-1 text-center"
            >
              {t("result.range", range)}
            </Typography>
          ))}
        </View>
      )}
    </View>
  );
}
