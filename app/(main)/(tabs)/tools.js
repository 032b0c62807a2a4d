import { router } from "expo-router";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useTranslation } from "react-i18next";
import { NowPlayingCard } from "../../../components/sounds/NowPlayingCard";
import { RunningTimers } from "../../../components/tools/RunningTimers";
import { ToolGrid } from "../../../components/tools/ToolGrid";
import { Button } from "../../../components/ui/Button";
import { ScreenLayout } from "../../../components/ui/ScreenLayout";
import { TabHeader } from "../../../components/ui/TabHeader";

export default function ToolsScreen() {
  const { t } = useTranslation();
  return (
    <ScreenLayout isTab>
      <TabHeader title={t("tabs.tools")}>
        <Button
          isPill
          variant="danger"
          icon={LifeBuoy}
          label={t("getHelpNow")}
          onPress={() => router.navigate("/crisis")}
        />
      </TabHeader>
      <RunningTimers />
      <NowPlayingCard />
      <ToolGrid />
    </ScreenLayout>
  );
}
