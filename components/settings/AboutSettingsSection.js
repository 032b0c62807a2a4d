import { router } from "expo-router";
import Info from "lucide-react-native/icons/info";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import { useTranslation } from "react-i18next";
import { useServices } from "../../context/RuntimeContext";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";

export function AboutSettingsSection() {
  const { t } = useTranslation("settings");
  const { appInfo } = useServices();
  return (
    <Section title={t("about.title")}>
      <RowGroup>
        <ListRow
          icon={Stethoscope}
          title={t("notice")}
          onPress={() => router.navigate("/settings/notice")}
        />
        <ListRow
          icon={Info}
          title={t("about.version")}
          value={appInfo.version}
          onPress={() => router.navigate("/settings/about")}
        />
      </RowGroup>
    </Section>
  );
}
