import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { useSetting } from "../../hooks/useSetting";
import { Typography } from "../ui/Typography";

/** The live result of the sleep form. `metrics` is null while the values are impossible. */
export function SleepPreview({ metrics }) {
  const { t } = useTranslation("sleep");
  const { formatDuration, formatPercent } = useFormatters();
  const areScoresHidden = useSetting("areScoresHidden");
  if (!metrics) {
    return (
      <Typography variant="control" tone="textSubtle" className="text-center">
        {t("form.noPreview")}
      </Typography>
    );
  }
  return (
    <View
      accessible
      aria-live="polite"
      className="flex-row flex-wrap items-baseline justify-around gap-x-4"
    >
      <Typography variant="control" tone="therapy" className="shrink">
        {t("asleep", { duration: formatDuration(metrics.totalSleepMin) })}
      </Typography>
      {!areScoresHidden && (
        <Typography variant="control" tone="therapy" className="shrink">
          {t("form.efficiency", { percent: formatPercent(metrics.efficiencyPercent, 1) })}
        </Typography>
      )}
    </View>
  );
}
