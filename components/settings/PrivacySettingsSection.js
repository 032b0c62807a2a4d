import { router } from "expo-router";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { PinSettingsRows } from "../pin/PinSettingsRows";
import { ListRow } from "../ui/ListRow";
import { Section } from "../ui/Section";

export function PrivacySettingsSection() {
  const { t } = useTranslation("privacy");
  return (
    <Section title={t("title")}>
      <PinSettingsRows>
        <ListRow
          icon={ShieldCheck}
          title={t("link")}
          onPress={() => router.navigate("/settings/privacy")}
        />
      </PinSettingsRows>
    </Section>
  );
}
