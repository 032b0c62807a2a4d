import Wind from "lucide-react-native/icons/wind";
import { useTranslation } from "react-i18next";
import { BreathingOrb } from "../../components/breathing/BreathingOrb";
import { BreathingSessionView } from "../../components/breathing/BreathingSessionView";
import { CueSwitchRow } from "../../components/calming/cueControls";
import { ExerciseEndLayout } from "../../components/calming/ExerciseEndLayout";
import { ExerciseStartLayout } from "../../components/calming/ExerciseStartLayout";
import { useIllustrationSize } from "../../components/calming/useIllustrationSize";
import { LessonLink } from "../../components/lessons/LessonLink";
import { Icon } from "../../components/ui/Icon";
import { NumberStepper } from "../../components/ui/NumberStepper";
import { RowGroup } from "../../components/ui/RowGroup";
import { Typography } from "../../components/ui/Typography";
import { useFormatters } from "../../context/FormattersContext";
import {
  countBreaths,
  MAX_BREATHING_MINUTES,
  MIN_BREATHING_MINUTES,
} from "../../domain/breathing/breathCycle";
import { useBreathingScreen } from "../../hooks/breathing/useBreathingScreen";

export default function BreathingScreen() {
  const { t } = useTranslation("breathing");
  const { formatDuration } = useFormatters();
  const size = useIllustrationSize(0.3);
  const exercise = useBreathingScreen();
  const { timer, result, hasRecentResult, minutesControl, start, close } = exercise;
  if (timer) return <BreathingSessionView {...exercise} />;

  const illustration = (
    <BreathingOrb size={size}>
      <Icon icon={Wind} size={size / 6} tone="calm" />
    </BreathingOrb>
  );

  if (hasRecentResult) {
    const breathCount = countBreaths(result.elapsedMs);
    return (
      <ExerciseEndLayout
        namespace="breathing"
        illustration={illustration}
        onRestart={start}
        onClose={close}
      >
        {breathCount > 0 && (
          <Typography variant="control" tone="calm" className="text-center">
            {t("end.breathCount", { count: breathCount })}
          </Typography>
        )}
      </ExerciseEndLayout>
    );
  }

  return (
    <ExerciseStartLayout namespace="breathing" illustration={illustration} onStart={start}>
      <RowGroup>
        <NumberStepper
          {...minutesControl}
          label={t("length")}
          minimum={MIN_BREATHING_MINUTES}
          maximum={MAX_BREATHING_MINUTES}
          formatValue={formatDuration}
        />
        <CueSwitchRow cue="haptics" />
      </RowGroup>
      <LessonLink lessonId="breathing" />
    </ExerciseStartLayout>
  );
}
