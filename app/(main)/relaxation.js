import Info from "lucide-react-native/icons/info";
import { useTranslation } from "react-i18next";
import { CueSwitchRow } from "../../components/calming/cueControls";
import { ExerciseEndLayout } from "../../components/calming/ExerciseEndLayout";
import { ExerciseStartLayout } from "../../components/calming/ExerciseStartLayout";
import { useIllustrationSize } from "../../components/calming/useIllustrationSize";
import { LessonLink } from "../../components/lessons/LessonLink";
import { BodyFigure } from "../../components/relaxation/BodyFigure";
import { RelaxationSessionView } from "../../components/relaxation/RelaxationSessionView";
import { Notice } from "../../components/ui/Notice";
import { RowGroup } from "../../components/ui/RowGroup";
import { useRelaxationScreen } from "../../hooks/relaxation/useRelaxationScreen";

export default function RelaxationScreen() {
  const { t } = useTranslation("relaxation");
  const size = useIllustrationSize(0.26);
  const exercise = useRelaxationScreen();
  const { timer, hasRecentResult, start, close } = exercise;
  if (timer) return <RelaxationSessionView {...exercise} />;

  const illustration = <BodyFigure size={size} />;

  if (hasRecentResult) {
    return (
      <ExerciseEndLayout
        isSpoken
        namespace="relaxation"
        illustration={illustration}
        onRestart={start}
        onClose={close}
      />
    );
  }

  return (
    <ExerciseStartLayout namespace="relaxation" illustration={illustration} onStart={start}>
      <Notice tone="warning" icon={Info} message={t("start.safety")} />
      <RowGroup>
        <CueSwitchRow cue="voice" />
        <CueSwitchRow cue="haptics" />
      </RowGroup>
      <LessonLink lessonId="anxietyCycle" />
    </ExerciseStartLayout>
  );
}
