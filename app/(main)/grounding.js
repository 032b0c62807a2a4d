import { router } from "expo-router";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Wind from "lucide-react-native/icons/wind";
import { useTranslation } from "react-i18next";
import { CueSwitchRow } from "../../components/calming/cueControls";
import { ExerciseEndLayout } from "../../components/calming/ExerciseEndLayout";
import { ExerciseStartLayout } from "../../components/calming/ExerciseStartLayout";
import { useIllustrationSize } from "../../components/calming/useIllustrationSize";
import { GroundingSenseView } from "../../components/grounding/GroundingSenseView";
import { SenseCairn } from "../../components/grounding/SenseCairn";
import { LessonLink } from "../../components/lessons/LessonLink";
import { ListRow } from "../../components/ui/ListRow";
import { RowGroup } from "../../components/ui/RowGroup";
import { useGroundingScreen } from "../../hooks/grounding/useGroundingScreen";

export default function GroundingScreen() {
  const { t } = useTranslation("grounding");
  const size = useIllustrationSize(0.3);
  const exercise = useGroundingScreen();
  const { sense, isFinished, start, close } = exercise;
  if (sense) return <GroundingSenseView {...exercise} />;

  const illustration = <SenseCairn size={size} />;

  if (isFinished) {
    return (
      <ExerciseEndLayout
        isSpoken
        namespace="grounding"
        illustration={illustration}
        onRestart={start}
        onClose={close}
      >
        <RowGroup className="pt-3">
          <ListRow
            icon={Wind}
            title={t("end.breathe")}
            onPress={() => router.navigate("/breathing")}
          />
          <ListRow
            icon={LifeBuoy}
            title={t("common:getHelpNow")}
            onPress={() => router.navigate("/crisis")}
          />
        </RowGroup>
      </ExerciseEndLayout>
    );
  }

  return (
    <ExerciseStartLayout namespace="grounding" illustration={illustration} onStart={start}>
      <RowGroup>
        <CueSwitchRow cue="voice" />
        <CueSwitchRow cue="haptics" />
      </RowGroup>
      <LessonLink lessonId="panic" />
    </ExerciseStartLayout>
  );
}
