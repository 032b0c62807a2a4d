import { useTranslation } from "react-i18next";
import { ScreenLayout } from "../../../components/ui/ScreenLayout";
import { TabHeader } from "../../../components/ui/TabHeader";

export default function TrackScreen() {
  const { t } = useTranslation();
  return (
    <ScreenLayout isTab>
      <TabHeader title={t("tabs.track")} />
    </ScreenLayout>
  );
}
