import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Line } from "react-native-svg";
import { useFormatters } from "../../context/FormattersContext";
import { useTheme } from "../../context/ThemeContext";
import { getPeakSuds, listRatings, listSudsPoints } from "../../domain/exposures/exposureMetrics";
import { ChartLegend } from "../charts/ChartLegend";
import { LineChart } from "../charts/LineChart";
import { createTicks } from "../charts/ticks";
import { Card } from "../ui/Card";

const CHART_HEIGHT = 180;
const AXIS_STEP_MINUTES = 10;
const MAX_OVERLAY_COUNT = 12;

/** The x axis covers every point of `series` and at least `minimumMinutes`. */
function SudsChart({ series, minimumMinutes = 0, ...chartProps }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const lastMinute = Math.max(1, minimumMinutes, ...series.map(({ points }) => points.at(-1).x));
  const axisMinutes = Math.ceil(lastMinute / AXIS_STEP_MINUTES) * AXIS_STEP_MINUTES;
  const formatMinutes = (minutes) =>
    minutes === axisMinutes ? t("units.minutes", { minutes }) : formatNumber(minutes);
  return (
    <LineChart
      {...chartProps}
      series={series}
      height={CHART_HEIGHT}
      xDomain={[0, axisMinutes]}
      yDomain={[0, 100]}
      xTicks={createTicks([0, axisMinutes / 2, axisMinutes], formatMinutes)}
      yTicks={createTicks([0, 50, 100], formatNumber)}
    />
  );
}

function CompulsionMarkers({ minutes, xScale, yScale }) {
  const { colors } = useTheme();
  return [...new Set(minutes)].map((minute) => (
    <Line
      key={minute}
      x1={xScale(minute)}
      x2={xScale(minute)}
      y1={yScale(0)}
      y2={yScale(100)}
      stroke={colors.warning}
      strokeDasharray={[3, 4]}
    />
  ));
}

/** One exposure, running or finished. It is memoised because the timer renders every second. */
export const ExposureChartCard = memo(function ExposureChartCard({ exposure, minimumMinutes }) {
  const { t } = useTranslation("exposures");
  const { compulsionMinutes } = exposure;
  const compulsionLabel = t("chart.compulsions", { count: compulsionMinutes.length });
  return (
    <Card
      title={t("chart.title")}
      detail={t("chart.peakAndLast", {
        peak: getPeakSuds(exposure),
        last: listRatings(exposure).at(-1).suds,
      })}
    >
      <SudsChart
        minimumMinutes={minimumMinutes}
        series={[
          { points: listSudsPoints(exposure), tone: "therapy", hasArea: true, hasDots: true },
        ]}
        renderBackground={(scales) => <CompulsionMarkers minutes={compulsionMinutes} {...scales} />}
      />
      {compulsionMinutes.length > 0 && (
        <ChartLegend items={[{ label: compulsionLabel, tone: "warning", isOutlined: true }]} />
      )}
    </Card>
  );
});

/** Overlays the first and the most recent of `exposures`, which are finished and oldest first. */
export function HabituationChartCard({ exposures }) {
  const { t } = useTranslation("exposures");
  const [firstExposure, ...laterExposures] = exposures;
  if (laterExposures.length === 0) return <ExposureChartCard exposure={firstExposure} />;

  const latestExposure = laterExposures.at(-1);
  const middleExposures = laterExposures.slice(1 - MAX_OVERLAY_COUNT, -1);
  const peaks = { firstPeak: getPeakSuds(firstExposure), latestPeak: getPeakSuds(latestExposure) };
  const series = [
    ...middleExposures.map((exposure) => ({
      points: listSudsPoints(exposure),
      tone: "therapy",
      opacity: 0.25,
    })),
    { points: listSudsPoints(firstExposure), tone: "textSubtle", isDashed: true },
    { points: listSudsPoints(latestExposure), tone: "therapy", hasDots: true },
  ];
  const legendItems = [
    { label: t("chart.first"), tone: "textSubtle", isOutlined: true },
    middleExposures.length > 0 && { label: t("chart.between"), tone: "therapyTint" },
    { label: t("chart.latest"), tone: "therapy" },
  ].filter(Boolean);

  return (
    <Card title={t("chart.overlayTitle")}>
      <ChartLegend items={legendItems} />
      <SudsChart
        series={series}
        summary={t(peaks.latestPeak < peaks.firstPeak ? "chart.lower" : "chart.notLower", peaks)}
      />
    </Card>
  );
}
