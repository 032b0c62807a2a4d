import { useTranslation } from "react-i18next";
import { Rect } from "react-native-svg";
import { useFormatters } from "../../context/FormattersContext";
import { useTheme } from "../../context/ThemeContext";
import { getNightSpans } from "../../domain/sleep/sleepMetrics";
import { computeSleepAverages, listCountedEntries } from "../../domain/sleep/sleepWindow";
import { useSetting } from "../../hooks/useSetting";
import { DayRowsChart } from "../track/DayRowsChart";
import { Card } from "../ui/Card";
import { Typography } from "../ui/Typography";

const BAR_HEIGHT = 12;
const OPACITY_BY_SPAN = { inBed: 0.25, asleep: 1 };

export function SleepWeekCard({ nights }) {
  const { t } = useTranslation("sleep");
  const { colors } = useTheme();
  const { formatDuration, formatPercent } = useFormatters();
  const areScoresHidden = useSetting("areScoresHidden");
  const averages = computeSleepAverages(listCountedEntries(nights));
  const minutes = nights.flatMap(({ entry }) => (entry ? getNightSpans(entry).inBed : []));

  const renderNight = ({ entry }, { getX, y }) =>
    entry &&
    Object.entries(getNightSpans(entry)).map(([spanName, [startMinute, endMinute]]) => (
      <Rect
        key={spanName}
        x={getX(startMinute)}
        y={y - BAR_HEIGHT / 2}
        width={getX(endMinute) - getX(startMinute)}
        height={BAR_HEIGHT}
        rx={BAR_HEIGHT / 2}
        fill={colors.therapy}
        opacity={OPACITY_BY_SPAN[spanName]}
      />
    ));

  return (
    <Card
      title={t("track:pastWeek")}
      detail={
        averages &&
        !areScoresHidden &&
        t("week.efficiency", { percent: formatPercent(averages.efficiencyPercent) })
      }
    >
      {minutes.length === 0 ? (
        <Typography>{t("track:noRecentEntries")}</Typography>
      ) : (
        <DayRowsChart
          days={nights}
          minutes={minutes}
          summary={
            averages
              ? t("week.summary", { duration: formatDuration(averages.totalSleepMin) })
              : t("week.frozenSummary")
          }
          renderDay={renderNight}
        />
      )}
    </Card>
  );
}
