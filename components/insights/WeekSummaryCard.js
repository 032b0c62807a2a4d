import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { HabitIconTile } from "../habits/HabitIconTile";
import { Card } from "../ui/Card";
import { Typography } from "../ui/Typography";
import { PeriodStepper } from "./PeriodStepper";

function RecordCounts({ recordCounts }) {
  const { t } = useTranslation("insights");
  const { formatNumber } = useFormatters();
  const itemClass = useIsCompactLayout() ? "w-full" : "w-1/2 pr-2";
  return (
    <View className="flex-row flex-wrap gap-y-2 border-t border-divider pt-3">
      {recordCounts.map(({ name, count }) => (
        <View key={name} accessible className={`flex-row items-baseline gap-2 ${itemClass}`}>
          <Typography variant="heading" tone="progress" className="min-w-6 text-right">
            {formatNumber(count)}
          </Typography>
          <Typography variant="detail" tone="textBody" className="flex-1">
            {t(`review.records.${name}`, { count })}
          </Typography>
        </View>
      ))}
    </View>
  );
}

/** Lists only what was recorded: it has no total to reach and no comparison with another week. */
export function WeekSummaryCard({ review, firstActiveDate, weeksAgo, onChange }) {
  const { t } = useTranslation("insights");
  const { formatDate } = useFormatters();
  const { startDate, endDate, activeDayCount, mostLoggedHabit, recordCounts } = review;

  return (
    <Card>
      <PeriodStepper
        title={t("review.title")}
        subtitle={t("common:dateRange", {
          start: formatDate(startDate, "short"),
          end: formatDate(endDate, "short"),
        })}
        offset={weeksAgo}
        hasPrevious={firstActiveDate < startDate}
        previousLabel={t("review.previous")}
        nextLabel={t("review.next")}
        onChange={onChange}
      />
      {activeDayCount === 0 ? (
        <Typography>{t("review.empty")}</Typography>
      ) : (
        <>
          <Typography variant="prompt">
            {t("review.activeDays", { count: activeDayCount })}
          </Typography>
          {mostLoggedHabit && (
            <View className="flex-row items-center gap-3">
              <HabitIconTile habit={mostLoggedHabit.habit} size={36} />
              <Typography className="flex-1">
                {t("review.mostLoggedHabit", {
                  name: mostLoggedHabit.habit.name,
                  count: mostLoggedHabit.dayCount,
                })}
              </Typography>
            </View>
          )}
          <RecordCounts recordCounts={recordCounts} />
        </>
      )}
    </Card>
  );
}
