import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { getDurationMinutes, getPeakSuds } from "../../domain/exposures/exposureMetrics";
import { useRecordDeletion } from "../../hooks/tools/useRecordDeletion";
import { useRecord } from "../../hooks/useRecords";
import { LabelledText } from "../tools/LabelledText";
import { RecordScreen } from "../tools/RecordScreen";
import { Card } from "../ui/Card";
import { MetricCards } from "../ui/MetricCards";
import { Notice } from "../ui/Notice";
import { Typography } from "../ui/Typography";
import { ExposureChartCard } from "./ExposureCharts";

// A fall after a compulsion may be that compulsion's relief, so it is not credited to the exposure.
function getMessageKey(exposure) {
  if (exposure.compulsionMinutes.length > 0) return "result.withCompulsion";
  const hasFallen = exposure.sudsAfter !== null && exposure.sudsAfter < getPeakSuds(exposure);
  return hasFallen ? "result.lower" : "result.notLower";
}

export function ExposureResultView({ exposure }) {
  const { t } = useTranslation("exposures");
  const { formatTimestamp, formatDuration } = useFormatters();
  const item = useRecord("ladderItems", exposure.ladderItemId);
  const deletion = useRecordDeletion({
    namespace: "exposures",
    collectionName: "exposures",
    record: exposure,
  });
  const { sudsBefore, sudsAfter, prediction, outcome } = exposure;
  const peakSuds = getPeakSuds(exposure);
  const durationMinutes = getDurationMinutes(exposure);

  return (
    <RecordScreen
      {...deletion}
      title={t("session.title")}
      editPath={`/exposures/${exposure.id}/edit`}
    >
      <View className="gap-1">
        <Typography variant="prompt" role="heading">
          {item?.text}
        </Typography>
        <Typography>
          {t("result.when", {
            start: formatTimestamp(exposure.startAt),
            duration: formatDuration(durationMinutes),
          })}
        </Typography>
      </View>
      <MetricCards
        metrics={[
          { label: t("tools:before"), value: sudsBefore },
          { label: t("result.peak"), value: peakSuds },
          { label: t("tools:after"), value: sudsAfter ?? t("common:noValue") },
        ]}
      />
      <ExposureChartCard exposure={exposure} minimumMinutes={durationMinutes} />
      <Notice tone="therapy" message={t(getMessageKey(exposure))} />
      {(prediction !== "" || outcome !== "") && (
        <Card>
          {prediction !== "" && <LabelledText label={t("result.prediction")} text={prediction} />}
          {outcome !== "" && <LabelledText label={t("result.outcome")} text={outcome} />}
        </Card>
      )}
    </RecordScreen>
  );
}
