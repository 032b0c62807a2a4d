import { useTranslation } from "react-i18next";
import { Circle } from "react-native-svg";
import { useTheme } from "../../context/ThemeContext";
import { countClockMinutes } from "../../domain/track/dayTimes";
import { useDayOptions } from "../../hooks/track/useDayOptions";
import { getLocalTime, toMinuteOfDay } from "../../utils/times";
import { ChartLegend } from "../charts/ChartLegend";
import { Card } from "../ui/Card";
import { Typography } from "../ui/Typography";
import { DayRowsChart } from "./DayRowsChart";

// The axis always covers 08:00 to 20:00, so a single entry appears at its place in the day.
const DAYTIME_MINUTES = [8 * 60, 20 * 60];

/**
 * A week of records as dots at their time of day. `days` is `[{ date, records }]`, each day
 * beginning at `dayStartTime`. A record's dot is filled if `isFilled(record)`, else outlined.
 */
export function WeekDotsCard({
  days,
  dayStartTime,
  isFilled,
  tone,
  filledLabel,
  outlinedLabel,
  summary,
}) {
  const { t } = useTranslation("track");
  const { colors } = useTheme();
  const { timeZone } = useDayOptions();
  const getMinute = ({ at }) =>
    toMinuteOfDay(dayStartTime) +
    countClockMinutes(dayStartTime, getLocalTime(Date.parse(at), timeZone));
  const minutes = days.flatMap((day) => day.records.map(getMinute));

  const renderDay = (day, { getX, y }) =>
    day.records.map((record) => (
      <Circle
        key={record.id}
        cx={getX(getMinute(record))}
        cy={y}
        r={5}
        fill={isFilled(record) ? colors[tone] : colors.card}
        stroke={colors[tone]}
        strokeWidth={1.5}
      />
    ));

  return (
    <Card title={t("pastWeek")}>
      {minutes.length === 0 ? (
        <Typography>{t("noRecentEntries")}</Typography>
      ) : (
        <>
          <DayRowsChart
            days={days}
            minutes={[...minutes, ...DAYTIME_MINUTES]}
            renderDay={renderDay}
          />
          <ChartLegend
            items={[
              { label: filledLabel, tone },
              { label: outlinedLabel, tone, isOutlined: true },
            ]}
          />
          <Typography variant="detail">{summary}</Typography>
        </>
      )}
    </Card>
  );
}
