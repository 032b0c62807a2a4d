import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { computeSleepMetrics } from "../../domain/sleep/sleepMetrics";
import { useSetting } from "../../hooks/useSetting";
import { useToday } from "../../hooks/useToday";
import { countDaysBetween } from "../../utils/dates";
import { ListRow } from "../ui/ListRow";

export function SleepEntryRow({ entry }) {
  const { t } = useTranslation("sleep");
  const { formatDuration, formatPercent, formatRelativeDate } = useFormatters();
  const areScoresHidden = useSetting("areScoresHidden");
  const isLastNight = countDaysBetween(entry.nightOf, useToday()) === 1;
  const { totalSleepMin, efficiencyPercent } = computeSleepMetrics(entry);
  const duration = formatDuration(Math.max(totalSleepMin, 0));
  return (
    <ListRow
      title={isLastNight ? t("lastNight") : formatRelativeDate(entry.nightOf)}
      subtitle={
        entry.awakenings === 0
          ? t("asleep", { duration })
          : t("asleepWithAwakenings", { duration, count: entry.awakenings })
      }
      value={areScoresHidden ? undefined : formatPercent(efficiencyPercent, 1)}
      onPress={() => router.navigate(`/sleep/${entry.id}`)}
    />
  );
}
