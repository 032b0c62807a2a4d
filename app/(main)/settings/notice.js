import { useTranslation } from "react-i18next";
import { DisclaimerPoints } from "../../../components/onboarding/DisclaimerPoints";
import { HelpRow } from "../../../components/settings/HelpRow";
import { SettingsPage } from "../../../components/settings/SettingsPage";

export default function NoticeScreen() {
  const { t } = useTranslation("settings");
  return (
    <SettingsPage
      title={t("notice")}
      heading={t("noticeHeading")}
      message={t("onboarding:notice.message")}
    >
      <DisclaimerPoints />
      <HelpRow />
    </SettingsPage>
  );
}
