import { router } from "expo-router";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CrisisCard } from "../components/crisis/CrisisCard";
import { IconTile } from "../components/ui/IconTile";
import { ScreenLayout } from "../components/ui/ScreenLayout";
import { StackHeader } from "../components/ui/StackHeader";
import { Typography } from "../components/ui/Typography";
import { goBack } from "../hooks/goBack";
import { useIsCompactLayout } from "../hooks/useIsCompactLayout";
import { useSetting } from "../hooks/useSetting";

export default function CrisisScreen() {
  const { t } = useTranslation("crisis");
  const isOnboarded = useSetting("onboarded");
  // On a small screen the first call button has priority over the icon and the title.
  const isCompact = useIsCompactLayout();
  const close = isOnboarded ? goBack : () => router.dismissTo("/onboarding");
  return (
    <ScreenLayout header={<StackHeader isClosable title={t("common:getHelpNow")} onBack={close} />}>
      {!isCompact && (
        <View className="pt-3">
          <IconTile icon={LifeBuoy} tone="danger" />
        </View>
      )}
      <Typography variant={isCompact ? "heading" : "title"} role="heading">
        {t("title")}
      </Typography>
      <CrisisCard />
    </ScreenLayout>
  );
}
