import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { EARNING_RULES } from "../../domain/rewards/coins";
import { getRatingChange } from "../../domain/urges/ratings";
import { useExerciseCue } from "../../hooks/calming/useExerciseCue";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { useSetting } from "../../hooks/useSetting";
import { ExerciseHeader } from "../calming/ExerciseHeader";
import { GuidanceText } from "../calming/GuidanceText";
import { Button } from "../ui/Button";
import { ScreenLayout } from "../ui/ScreenLayout";
import { Typography } from "../ui/Typography";
import { formatSessionDuration } from "./formatSessionDuration";
import { UrgeRatingCard } from "./UrgeRatingCard";
import { WaveScene } from "./WaveScene";

const SCENE_HEIGHT_SHARE = 0.4;

export function UrgeEndView({ session, onRate, onRestart, onClose }) {
  const { t } = useTranslation("urges");
  const { height } = useWindowDimensions();
  const isCompact = useIsCompactLayout();
  const areScoresHidden = useSetting("areScoresHidden");
  const ratingChange = getRatingChange(session);
  const coinCount = EARNING_RULES.urgeSessions.getAmount(session);
  useExerciseCue(t("end.title"));

  return (
    <ScreenLayout
      background={<WaveScene height={height * SCENE_HEIGHT_SHARE} hasMoon={!isCompact} />}
      header={<ExerciseHeader title={t("title")} onClose={onClose} />}
      footer={<Button label={t("common:done")} onPress={onClose} />}
    >
      <GuidanceText
        className="pt-4"
        title={t("end.title")}
        message={t("end.message", { duration: formatSessionDuration(t, session.durationSec) })}
      />
      <Typography variant="control" tone="calm" className="pb-2 text-center">
        {areScoresHidden ? t("end.saved") : t("end.savedWithCoins", { coinCount })}
      </Typography>
      <UrgeRatingCard
        label={t("rating.end")}
        value={session.urgeEnd}
        footnote={
          ratingChange &&
          t(`end.change.${ratingChange}`, { start: session.urgeStart, end: session.urgeEnd })
        }
        onChange={onRate}
      />
      <Button
        variant="outline"
        label={t("end.restart")}
        onPress={() => onRestart(session.urgeEnd)}
      />
    </ScreenLayout>
  );
}
