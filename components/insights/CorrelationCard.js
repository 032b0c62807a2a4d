import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { MIN_PAIR_COUNT } from "../../domain/insights/correlation";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { useSetting } from "../../hooks/useSetting";
import { Card } from "../ui/Card";
import { FeatureRow } from "../ui/FeatureRow";
import { ProgressBar } from "../ui/ProgressBar";
import { SegmentedControl } from "../ui/SegmentedControl";
import { Typography } from "../ui/Typography";
import { describeCorrelation, describeEvidence } from "./correlationText";
import { ScatterPlot } from "./ScatterPlot";
import { SeriesPicker } from "./SeriesPicker";
import { getSeriesIcon, getSeriesName } from "./seriesPresentation";

const AXES = ["x", "y"];
const AXIS_TONES = { x: "therapy", y: "progress" };

function PairProgress({ correlation }) {
  const { t } = useTranslation("insights");
  const pairCount = correlation.pairs.length;
  const label = t("correlation.progress", { pairCount, minimum: MIN_PAIR_COUNT });
  return (
    <View className="gap-3 pt-1">
      <View className="gap-2">
        <ProgressBar tone="therapy" progress={pairCount / MIN_PAIR_COUNT} label={label} />
        <Typography variant="detail">{label}</Typography>
      </View>
      {AXES.map((axis) => (
        <FeatureRow
          key={axis}
          icon={getSeriesIcon(correlation[axis])}
          tone={AXIS_TONES[axis]}
          title={t("correlation.seriesDayCount", {
            name: getSeriesName(correlation[axis], t),
            count: correlation[axis].dayCount,
          })}
          message={t(`series.${correlation[axis].kind}.source`)}
        />
      ))}
    </View>
  );
}

function CorrelationResult({ correlation }) {
  const { t } = useTranslation("insights");
  const { formatNumber } = useFormatters();
  const areScoresHidden = useSetting("areScoresHidden");
  const { status, pairs, coefficient } = correlation;

  if (status === "tooFewPairs") return <PairProgress correlation={correlation} />;
  if (status === "constant") {
    return <Typography>{t("correlation.constantHint", { dayCount: pairs.length })}</Typography>;
  }
  return (
    <>
      <ScatterPlot correlation={correlation} />
      <Typography variant="detail">{describeEvidence(correlation, t)}</Typography>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Typography variant="detail">{t("correlation.dotSize")}</Typography>
        {!areScoresHidden && (
          <Typography variant="detail">
            {t("correlation.coefficient", { coefficient: formatNumber(coefficient, 2) })}
          </Typography>
        )}
      </View>
    </>
  );
}

export function CorrelationCard({ correlation, onSelectSeries, onChangeLag }) {
  const { t } = useTranslation("insights");
  const isCompact = useIsCompactLayout();
  return (
    <Card>
      <Typography variant="heading" role="heading" aria-live="polite">
        {describeCorrelation(correlation, t)}
      </Typography>
      <View className="gap-2">
        <View className={`gap-2 ${isCompact ? "" : "flex-row"}`}>
          {AXES.map((axis) => (
            <SeriesPicker
              key={axis}
              title={t(`correlation.picker.${axis}`)}
              series={correlation[axis]}
              availableSeries={correlation.availableSeries}
              className={isCompact ? "" : "flex-1"}
              onChange={(seriesId) => onSelectSeries(axis, seriesId)}
            />
          ))}
        </View>
        <SegmentedControl
          label={t("correlation.lag.label")}
          options={[
            { value: 0, label: t("correlation.lag.sameDay") },
            { value: 1, label: t("correlation.lag.nextDay") },
          ]}
          value={correlation.lagDays}
          onChange={onChangeLag}
        />
      </View>
      <CorrelationResult correlation={correlation} />
    </Card>
  );
}
