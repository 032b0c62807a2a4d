import Play from "lucide-react-native/icons/play";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../ui/Button";
import { ScreenLayout } from "../ui/ScreenLayout";
import { StackHeader } from "../ui/StackHeader";
import { GuidanceText } from "./GuidanceText";

/** The first screen of an exercise. `namespace` holds `title`, `start.title` and `start.message`. */
export function ExerciseStartLayout({ namespace, illustration, onStart, children }) {
  const { t } = useTranslation(namespace);
  return (
    <ScreenLayout
      header={<StackHeader title={t("title")} />}
      footer={<Button icon={Play} label={t("calming:start")} onPress={() => onStart()} />}
    >
      <View className="grow items-center justify-center gap-4 pb-2">
        {illustration}
        <GuidanceText title={t("start.title")} message={t("start.message")} />
      </View>
      {children}
    </ScreenLayout>
  );
}
