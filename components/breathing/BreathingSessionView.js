import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getBreathPhase } from "../../domain/breathing/breathCycle";
import { getElapsedMs, getRemainingMs } from "../../domain/timers/timer";
import { useAnimatedElapsedMs } from "../../hooks/calming/useAnimatedElapsedMs";
import { useExerciseCue } from "../../hooks/calming/useExerciseCue";
import { useTimerClock } from "../../hooks/timers/useTimerClock";
import { formatTimerValue } from "../../utils/formatters";
import { BackgroundGlow } from "../calming/BackgroundGlow";
import { ExerciseHeader } from "../calming/ExerciseHeader";
import { PauseButton } from "../calming/PauseButton";
import { useIllustrationSize } from "../calming/useIllustrationSize";
import { Button } from "../ui/Button";
import { ScreenLayout } from "../ui/ScreenLayout";
import { Typography } from "../ui/Typography";
import { BreathingOrb } from "./BreathingOrb";

// The greatest common divisor of one second and one phase.
const CLOCK_INTERVAL_MS = 500;

export function BreathingSessionView({ timer, isPaused, togglePause, finish, close }) {
  const { t } = useTranslation("breathing");
  const size = useIllustrationSize(0.44);
  const nowMs = useTimerClock(timer, CLOCK_INTERVAL_MS);
  const animatedElapsedMs = useAnimatedElapsedMs(timer);
  const remainingMs = getRemainingMs(timer, nowMs);
  const phase = remainingMs === 0 ? "exhale" : getBreathPhase(getElapsedMs(timer, nowMs));
  useExerciseCue(isPaused ? null : t(`${phase}.label`), { hasHaptic: true });

  return (
    <ScreenLayout
      isCentered
      background={<BackgroundGlow />}
      header={<ExerciseHeader title={t("title")} cue="haptics" onClose={close} />}
      footer={
        <View className="flex-row flex-wrap gap-2">
          {isPaused && (
            <Button variant="outline" className="grow" label={t("finish")} onPress={finish} />
          )}
          <PauseButton isPaused={isPaused} className="grow" onPress={togglePause} />
        </View>
      }
    >
      <View className="items-center gap-2">
        <BreathingOrb size={size} elapsedMs={animatedElapsedMs}>
          <Typography variant="prompt" className="text-center">
            {isPaused ? t("calming:paused") : t(`${phase}.label`)}
          </Typography>
        </BreathingOrb>
        <Typography className="pt-6 text-center">
          {isPaused ? t("pausedHint") : t(`${phase}.hint`)}
        </Typography>
        <Typography variant="prompt" role="timer" style={{ fontVariant: ["tabular-nums"] }}>
          {t("timeLeft", { time: formatTimerValue(Math.ceil(remainingMs / 1000)) })}
        </Typography>
      </View>
    </ScreenLayout>
  );
}
