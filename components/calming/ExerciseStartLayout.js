import Info from "lucide-react-native/icons/info";
import Play from "lucide-react-native/icons/play";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";
import { ScreenLayout } from "../ui/ScreenLayout";
import { StackHeader } from "../ui/StackHeader";
import { GuidanceText } from "./GuidanceText";

/** The first screen of an exercise. `namespace` holds `title`, `start.title` and `start.message`. */
export function ExerciseStartLayout({ namespace, illustration, caution, onStart, children }) {
  const { t } = useTranslation(namespace);
  // In a compact layout the illustration would push `caution` out of view.
  const isIllustrationHidden = useIsCompactLayout() && Boolean(caution);
  return (
    <ScreenLayout
      header={<StackHeader title={t("title")} />}
      footer={<Button icon={Play} label={t("calming:start")} onPress={() => onStart()} />}
    >
      <View className="grow items-center justify-center gap-4 pb-2">
        {!isIllustrationHidden && illustration}
        <GuidanceText title={t("start.title")} message={t("start.message")} />
      </View>
      {caution && <Notice tone="warning" icon={Info} message={caution} />}
      {children}
    </ScreenLayout>
  );
}
