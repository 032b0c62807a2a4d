import SkipBack from "lucide-react-native/icons/skip-back";
import SkipForward from "lucide-react-native/icons/skip-forward";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getRelaxationPhase, MUSCLE_GROUPS } from "../../domain/relaxation/steps";
import { getElapsedMs } from "../../domain/timers/timer";
import { useExerciseCue } from "../../hooks/calming/useExerciseCue";
import { useTimerClock } from "../../hooks/timers/useTimerClock";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { BackgroundGlow } from "../calming/BackgroundGlow";
import { ExerciseHeader } from "../calming/ExerciseHeader";
import { GuidanceText } from "../calming/GuidanceText";
import { PauseButton } from "../calming/PauseButton";
import { useIllustrationSize } from "../calming/useIllustrationSize";
import { IconButton } from "../ui/IconButton";
import { ScreenLayout } from "../ui/ScreenLayout";
import { StepProgress } from "../ui/StepProgress";
import { Typography } from "../ui/Typography";
import { BodyFigureRing } from "./BodyFigureRing";

// Short enough for the ring to advance in small steps during the 6 s tense phase.
const CLOCK_INTERVAL_MS = 250;

function getPhaseTexts(t, { name, stepIndex }) {
  const textKey = name === "intro" ? "intro" : `steps.${MUSCLE_GROUPS[stepIndex]}`;
  const title = t(`${textKey}.title`);
  const message = t(`${textKey}.${name === "release" ? "release" : "instruction"}`);
  const label = t(`phases.${name}`);
  const spokenTexts = {
    intro: `${title}. ${message}`,
    prepare: `${title}. ${message}`,
    tense: label,
    release: `${label}. ${message}`,
  };
  return { title, message, label, spokenText: spokenTexts[name] };
}

export function RelaxationSessionView({ timer, isPaused, togglePause, seekToStep, close }) {
  const { t } = useTranslation("relaxation");
  const isCompact = useIsCompactLayout();
  const size = useIllustrationSize(isCompact ? 0.25 : 0.38);
  const elapsedMs = getElapsedMs(timer, useTimerClock(timer, CLOCK_INTERVAL_MS));
  const phase = getRelaxationPhase(elapsedMs);
  const { stepIndex } = phase;
  const phaseRemainingMs = phase.startMs + phase.durationMs - elapsedMs;
  const { title, message, label, spokenText } = getPhaseTexts(t, phase);
  const isTense = phase.name === "tense";
  useExerciseCue(isPaused ? null : spokenText, {
    isSpoken: true,
    hasHaptic: isTense || phase.name === "release",
  });

  return (
    <ScreenLayout
      background={<BackgroundGlow />}
      header={<ExerciseHeader title={t("title")} cue="voice" onClose={close} />}
      footer={
        <View className="flex-row items-center gap-3">
          <IconButton
            icon={SkipBack}
            label={t("previousStep")}
            disabled={stepIndex < 0}
            onPress={() => seekToStep(Math.max(stepIndex - 1, 0))}
          />
          <PauseButton isPaused={isPaused} className="flex-1" onPress={togglePause} />
          <IconButton
            icon={SkipForward}
            label={t("skipStep")}
            onPress={() => seekToStep(stepIndex + 1)}
          />
        </View>
      }
    >
      <StepProgress stepIndex={Math.max(stepIndex, 0)} stepCount={MUSCLE_GROUPS.length} />
      <View className="grow items-center justify-center gap-3">
        <BodyFigureRing
          size={size}
          progress={phaseRemainingMs / phase.durationMs}
          muscleGroup={MUSCLE_GROUPS[stepIndex]}
          isTense={isTense}
        />
        <View
          className={`rounded-full px-4 py-2 ${isCompact ? "" : "my-3"} ${isTense ? "bg-action" : "bg-calmTint"}`}
        >
          <Typography
            variant="heading"
            role="timer"
            tone={isTense ? "onAction" : "textStrong"}
            className="text-center"
            style={{ fontVariant: ["tabular-nums"] }}
          >
            {t("countdown", {
              label: isPaused ? t("calming:paused") : label,
              seconds: Math.ceil(phaseRemainingMs / 1000),
            })}
          </Typography>
        </View>
        <GuidanceText
          className="min-h-28"
          titleVariant={isCompact ? "prompt" : "title"}
          title={title}
          message={message}
        />
      </View>
    </ScreenLayout>
  );
}
