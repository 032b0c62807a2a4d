import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { getElapsedMs, getRemainingMs } from "../../domain/timers/timer";
import { getGuidanceId } from "../../domain/urges/wave";
import { useAnimatedElapsedMs } from "../../hooks/calming/useAnimatedElapsedMs";
import { useExerciseCue } from "../../hooks/calming/useExerciseCue";
import { useTimerClock } from "../../hooks/timers/useTimerClock";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { formatTimerValue } from "../../utils/formatters";
import { ExerciseHeader } from "../calming/ExerciseHeader";
import { GuidanceText } from "../calming/GuidanceText";
import { Button } from "../ui/Button";
import { ScreenLayout } from "../ui/ScreenLayout";
import { Typography } from "../ui/Typography";
import { WaveScene } from "./WaveScene";

const SCENE_HEIGHT_SHARE = 0.56;
// In a short or compact window the waves stay low, clear of the guidance.
const LOW_SCENE_HEIGHT = 220;
const SHORT_WINDOW_HEIGHT = 720;

function Countdown({ timer }) {
  const { t } = useTranslation("urges");
  const nowMs = useTimerClock(timer);
  const guidanceKey = `guidance.${getGuidanceId(getElapsedMs(timer, nowMs))}`;
  const title = t(`${guidanceKey}.title`);
  const message = t(`${guidanceKey}.message`);
  useExerciseCue(`${title} ${message}`);
  return (
    <>
      <Typography variant="metric" role="timer" className="text-center">
        {formatTimerValue(Math.ceil(getRemainingMs(timer, nowMs) / 1000))}
      </Typography>
      <GuidanceText title={title} message={message} />
    </>
  );
}

export function UrgeSessionView({ timer, onFinish, onLeave }) {
  const { t } = useTranslation("urges");
  const { height } = useWindowDimensions();
  const isCompact = useIsCompactLayout();
  const isSceneLow = isCompact || height < SHORT_WINDOW_HEIGHT;
  const sceneHeight = isSceneLow ? LOW_SCENE_HEIGHT : height * SCENE_HEIGHT_SHARE;
  const animatedElapsedMs = useAnimatedElapsedMs(timer);
  const { urgeStart } = timer.details;

  return (
    <ScreenLayout
      background={
        <WaveScene height={sceneHeight} hasMoon={!isSceneLow} elapsedMs={animatedElapsedMs} />
      }
      header={<ExerciseHeader title={t("title")} onClose={onLeave} />}
      footer={
        <>
          {Number.isInteger(urgeStart) && !isCompact && (
            <Typography tone="textStrong" className="pb-1 text-center">
              {t("session.startRating", { rating: urgeStart })}
            </Typography>
          )}
          <Button label={t("session.finish")} onPress={onFinish} />
        </>
      }
    >
      {!isSceneLow && <View className="h-14" />}
      <Countdown timer={timer} />
    </ScreenLayout>
  );
}
