import { useTranslation } from "react-i18next";
import { Rect } from "react-native-svg";
import { useFormatters } from "../../context/FormattersContext";
import { useTheme } from "../../context/ThemeContext";
import { getBoomThresholdMinutes } from "../../domain/pacing/baseline";
import { ChartLegend } from "../charts/ChartLegend";
import { LineChart } from "../charts/LineChart";
import { createTicks } from "../charts/ticks";
import { Card } from "../ui/Card";
import { Typography } from "../ui/Typography";

const BAR_WIDTH_IN_DAYS = 0.62;
const AXIS_STEP_MINUTES = 20;
const LABELLED_DAY_INDEXES = [1, 7, 13];

// ChartFrame sizes its margin by label length, so equal lengths align the two charts' days.
const padLabel = (value) => String(value).padStart(3);

export function PacingChartCard({ days }) {
  const { t } = useTranslation("pacing");
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  if (days.every((day) => day.minutes === null)) {
    return (
      <Card title={t("chart.title")}>
        <Typography>{t("track:noRecentEntries")}</Typography>
      </Card>
    );
  }

  const listPoints = (getValue) => days.map((day, index) => ({ x: index, y: getValue(day) }));
  const highestMinutes = Math.max(
    ...days.flatMap((day) => [day.minutes ?? 0, getBoomThresholdMinutes(day) ?? 0]),
  );
  const axisEnd = Math.ceil(highestMinutes / AXIS_STEP_MINUTES) * AXIS_STEP_MINUTES;
  const boomCount = days.filter((day) => day.isBoom).length;
  const hasBaseline = days.some((day) => day.baselineMinutes !== null);
  const dayAxis = {
    xDomain: [-0.6, days.length],
    xTicks: createTicks(LABELLED_DAY_INDEXES, (index) => formatDate(days[index].date, "short")),
  };

  const renderBars = ({ xScale, yScale }) =>
    days.map(
      ({ date, minutes, isBoom }, index) =>
        minutes !== null && (
          <Rect
            key={date}
            x={xScale(index - BAR_WIDTH_IN_DAYS / 2)}
            y={yScale(minutes)}
            width={xScale(BAR_WIDTH_IN_DAYS) - xScale(0)}
            height={yScale(0) - yScale(minutes)}
            rx={3}
            fill={isBoom ? colors.warning : colors.therapy}
            opacity={0.5}
          />
        ),
    );

  return (
    <Card title={t("chart.title")} detail={t("chart.period")}>
      <LineChart
        {...dayAxis}
        yDomain={[0, axisEnd]}
        yTicks={createTicks([0, axisEnd / 2, axisEnd], padLabel)}
        series={[
          { points: listPoints((day) => day.baselineMinutes), tone: "textStrong" },
          { points: listPoints(getBoomThresholdMinutes), tone: "warning", isDashed: true },
        ]}
        renderBackground={renderBars}
      />
      <ChartLegend
        items={[
          { label: t("fields.minutes"), tone: "therapy" },
          boomCount > 0 && { label: t("chart.boomDay"), tone: "warning" },
          hasBaseline && { label: t("baseline"), tone: "textStrong" },
          hasBaseline && { label: t("threshold"), tone: "warning", isOutlined: true },
        ].filter(Boolean)}
      />
      <LineChart
        {...dayAxis}
        height={96}
        yDomain={[0, 10]}
        yTicks={createTicks([0, 5, 10], padLabel)}
        series={[
          { points: listPoints((day) => day.fatigue), tone: "therapy" },
          { points: listPoints((day) => day.pain), tone: "textBody", isDashed: true },
        ]}
      />
      <ChartLegend
        items={[
          { label: t("chart.fatigue"), tone: "therapy" },
          { label: t("chart.pain"), tone: "textBody", isOutlined: true },
        ]}
      />
      <Typography variant="detail">
        {boomCount === 0 ? t("chart.steadySummary") : t("chart.boomSummary", { count: boomCount })}
      </Typography>
    </Card>
  );
}
