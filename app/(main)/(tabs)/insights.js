import { useTranslation } from "react-i18next";
import { ScreenLayout } from "../../../components/ui/ScreenLayout";
import { TabHeader } from "../../../components/ui/TabHeader";

export default function InsightsScreen() {
  const { t } = useTranslation();
  return (
    <ScreenLayout isTab>
      <TabHeader title={t("tabs.insights")} />
    </ScreenLayout>
  );
}
