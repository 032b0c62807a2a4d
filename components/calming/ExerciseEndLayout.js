import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useExerciseCue } from "../../hooks/calming/useExerciseCue";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { Button } from "../ui/Button";
import { ScreenLayout } from "../ui/ScreenLayout";
import { BackgroundGlow } from "./BackgroundGlow";
import { ExerciseHeader } from "./ExerciseHeader";
import { GuidanceText } from "./GuidanceText";

/** The closing screen of an exercise. `namespace` holds `title`, `end.title` and `end.message`. */
export function ExerciseEndLayout({
  namespace,
  illustration,
  isSpoken,
  onRestart,
  onClose,
  children,
}) {
  const { t } = useTranslation(namespace);
  // In a compact layout a second pinned button would cover the closing message.
  const isRestartPinned = !useIsCompactLayout();
  useExerciseCue(t("end.title"), { isSpoken });
  const restartButton = (
    <Button variant="plain" label={t("calming:restart")} onPress={() => onRestart()} />
  );
  return (
    <ScreenLayout
      isCentered
      background={<BackgroundGlow />}
      header={<ExerciseHeader title={t("title")} onClose={onClose} />}
      footer={
        <>
          {isRestartPinned && restartButton}
          <Button label={t("common:done")} onPress={onClose} />
        </>
      }
    >
      <View className="items-center gap-6">
        {illustration}
        <GuidanceText title={t("end.title")} message={t("end.message")} />
      </View>
      {children}
      {!isRestartPinned && restartButton}
    </ScreenLayout>
  );
}
