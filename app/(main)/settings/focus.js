import { useTranslation } from "react-i18next";
import { FocusAreaPicker } from "../../../components/settings/FocusAreaPicker";
import { SettingsPage } from "../../../components/settings/SettingsPage";

export default function FocusAreasScreen() {
  const { t } = useTranslation("onboarding");
  return (
    <SettingsPage
      title={t("settings:focusAreas")}
      heading={t("focus.title")}
      message={t("focus.message")}
    >
      <FocusAreaPicker />
    </SettingsPage>
  );
}
