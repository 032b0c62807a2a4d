import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useExerciseCue } from "../../hooks/calming/useExerciseCue";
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
  useExerciseCue(t("end.title"), { isSpoken });
  return (
    <ScreenLayout
      isCentered
      background={<BackgroundGlow />}
      header={<ExerciseHeader title={t("title")} onClose={onClose} />}
      footer={
        <>
          <Button variant="plain" label={t("calming:restart")} onPress={() => onRestart()} />
          <Button label={t("common:done")} onPress={onClose} />
        </>
      }
    >
      <View className="items-center gap-6">
        {illustration}
        <GuidanceText title={t("end.title")} message={t("end.message")} />
      </View>
      {children}
    </ScreenLayout>
  );
}
