import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { useRunningExposure } from "../../hooks/exposures/useRunningExposure";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { useRecord } from "../../hooks/useRecords";
import { formatTimerValue } from "../../utils/formatters";
import { CrisisIconButton } from "../crisis/CrisisIconButton";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { ScreenLayout } from "../ui/ScreenLayout";
import { StackHeader } from "../ui/StackHeader";
import { Typography } from "../ui/Typography";
import { ExposureChartCard } from "./ExposureCharts";
import { SudsSlider } from "./SudsSlider";

function RatingCard({ suds, setSuds, saveRating, isRatingOpen, openRating, secondsUntilRating }) {
  const { t } = useTranslation("exposures");
  if (!isRatingOpen) {
    return (
      <Card title={t("session.nextRating", { time: formatTimerValue(secondsUntilRating) })}>
        <Typography>{t("session.guidance")}</Typography>
        <Button variant="secondary" label={t("session.rateNow")} onPress={openRating} />
      </Card>
    );
  }
  return (
    <Card>
      <SudsSlider label={t("session.sudsLabel")} value={suds} onChange={setSuds} />
      <Button
        variant="secondary"
        label={t("session.saveRating")}
        disabled={suds === null}
        onPress={saveRating}
      />
    </Card>
  );
}

export function RunningExposureView({ exposure, elapsedSeconds, onFinish }) {
  const { t } = useTranslation("exposures");
  const { formatDuration } = useFormatters();
  const item = useRecord("ladderItems", exposure.ladderItemId);
  const { reportCompulsion, ...rating } = useRunningExposure({ exposure, elapsedSeconds });
  const isCompact = useIsCompactLayout();
  const { targetMinutes } = exposure;
  const elapsedMinutes = Math.floor(elapsedSeconds / 60);

  return (
    <ScreenLayout
      header={
        <StackHeader title={t("session.title")}>
          <CrisisIconButton />
        </StackHeader>
      }
      footer={<Button label={t("session.finish")} onPress={onFinish} />}
    >
      <View className="items-center">
        <Typography numberOfLines={2} className="text-center">
          {item?.text}
        </Typography>
        <Typography variant="metric" role="timer" maxFontSizeMultiplier={1.2}>
          {formatTimerValue(elapsedSeconds)}
        </Typography>
        {targetMinutes !== null && (
          <Typography variant="detail" className="text-center">
            {t(elapsedMinutes < targetMinutes ? "session.target" : "session.targetReached", {
              duration: formatDuration(targetMinutes),
            })}
          </Typography>
        )}
      </View>
      {/* On a small screen the chart would push a due rating out of view. */}
      {isCompact && <RatingCard {...rating} />}
      <ExposureChartCard
        exposure={exposure}
        minimumMinutes={Math.max(elapsedMinutes + 1, targetMinutes ?? 0)}
      />
      {!isCompact && <RatingCard {...rating} />}
      <Button variant="outline" label={t("session.compulsion")} onPress={reportCompulsion} />
    </ScreenLayout>
  );
}
