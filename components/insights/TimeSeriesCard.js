import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { listBucketMeans, trimLeadingGap } from "../../domain/insights/series";
import { toDayNumber } from "../../utils/dates";
import { ChartLegend } from "../charts/ChartLegend";
import { LineChart } from "../charts/LineChart";
import { createDateAxis } from "../charts/ticks";
import { Card } from "../ui/Card";
import { Typography } from "../ui/Typography";
import { createSeriesTicks, getSeriesName, getTickDomain } from "./seriesPresentation";

const CHART_HEIGHT = 100;
const MAX_DAILY_POINT_COUNT = 90;
const MIN_DAY_COUNT = 14;
const WEEK_DAY_COUNT = 7;
const FIGURE_SPACE = "\u2007";

/** Pads every label to `length`, so that two charts have the same left margin and dates align. */
function padTickLabels(ticks, length) {
  return ticks.map((tick) => ({ ...tick, label: tick.label.padStart(length, FIGURE_SPACE) }));
}

/** The two series of a correlation, one above the other because their units differ. */
export function TimeSeriesCard({ correlation }) {
  const { t } = useTranslation("insights");
  const formatters = { ...useFormatters(), t };
  if (correlation.x.dayCount + correlation.y.dayCount === 0) return null;

  const [x, y] = trimLeadingGap([correlation.x, correlation.y], MIN_DAY_COUNT);
  const charts = [
    { series: x, tone: "therapy" },
    { series: y, tone: "progress" },
  ]
    .filter(({ series }) => series.dayCount > 0)
    .map((chart) => ({ ...chart, ticks: createSeriesTicks(chart.series, formatters) }));
  const isWeekly = x.dates.length > MAX_DAILY_POINT_COUNT;
  const dateAxis = createDateAxis(x.dates[0], x.dates.at(-1), formatters.formatDate);
  const labelLength = Math.max(
    ...charts.flatMap(({ ticks }) => ticks.map(({ label }) => label.length)),
  );
  const listPoints = (series) =>
    listBucketMeans(series, isWeekly ? WEEK_DAY_COUNT : 1).map(({ date, value }) => ({
      x: toDayNumber(date),
      y: value,
    }));
  const describeSeries = ({ series }) =>
    t("correlation.seriesDayCount", { name: getSeriesName(series, t), count: series.dayCount });

  return (
    <Card title={t("overTime.title")} detail={t(isWeekly ? "overTime.weekly" : "overTime.daily")}>
      {charts.map((chart) => (
        <View key={chart.series.id} className="gap-1">
          <ChartLegend items={[{ label: describeSeries(chart), tone: chart.tone }]} />
          <LineChart
            {...dateAxis}
            height={CHART_HEIGHT}
            yDomain={getTickDomain(chart.ticks)}
            yTicks={padTickLabels(chart.ticks, labelLength)}
            series={[{ points: listPoints(chart.series), tone: chart.tone }]}
          />
        </View>
      ))}
      <Typography variant="detail">{t("overTime.summary")}</Typography>
    </Card>
  );
}
