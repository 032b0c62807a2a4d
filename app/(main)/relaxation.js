import { useTranslation } from "react-i18next";
import { CueSwitchRow } from "../../components/calming/cueControls";
import { ExerciseEndLayout } from "../../components/calming/ExerciseEndLayout";
import { ExerciseStartLayout } from "../../components/calming/ExerciseStartLayout";
import { useIllustrationSize } from "../../components/calming/useIllustrationSize";
import { LessonLink } from "../../components/lessons/LessonLink";
import { BodyFigure } from "../../components/relaxation/BodyFigure";
import { BodyFigureRing } from "../../components/relaxation/BodyFigureRing";
import { RelaxationSessionView } from "../../components/relaxation/RelaxationSessionView";
import { RowGroup } from "../../components/ui/RowGroup";
import { useRelaxationScreen } from "../../hooks/relaxation/useRelaxationScreen";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";

export default function RelaxationScreen() {
  const { t } = useTranslation("relaxation");
  const startSize = useIllustrationSize(0.25);
  const endSize = useIllustrationSize(useIsCompactLayout() ? 0.25 : 0.34);
  const exercise = useRelaxationScreen();
  const { timer, hasRecentResult, start, close } = exercise;
  if (timer) return <RelaxationSessionView {...exercise} />;

  if (hasRecentResult) {
    return (
      <ExerciseEndLayout
        isSpoken
        namespace="relaxation"
        illustration={<BodyFigureRing size={endSize} progress={1} />}
        onRestart={start}
        onClose={close}
      />
    );
  }

  return (
    <ExerciseStartLayout
      namespace="relaxation"
      illustration={<BodyFigure size={startSize} />}
      caution={t("start.safety")}
      onStart={start}
    >
      <RowGroup>
        <CueSwitchRow cue="voice" />
        <CueSwitchRow cue="haptics" />
      </RowGroup>
      <LessonLink lessonId="breathing" />
    </ExerciseStartLayout>
  );
}
