import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { getBoomThresholdMinutes } from "../../domain/pacing/baseline";
import { MetricCards } from "../ui/MetricCards";

export function PacingMetrics({ day }) {
  const { t } = useTranslation("pacing");
  const { formatNumber } = useFormatters();
  const thresholdMinutes = getBoomThresholdMinutes(day);
  const formatMinutes = (minutes) =>
    minutes === null
      ? t("common:noValue")
      : t("common:units.minutes", { minutes: formatNumber(minutes) });
  return (
    <MetricCards
      metrics={[
        { label: t("common:today"), value: formatMinutes(day.minutes) },
        { label: t("baseline"), value: formatMinutes(day.baselineMinutes) },
        // Rounded down, so that the shown number of minutes is never itself a boom.
        {
          label: t("threshold"),
          value: formatMinutes(thresholdMinutes && Math.floor(thresholdMinutes)),
        },
      ]}
    />
  );
}
