import { router } from "expo-router";
import EyeOff from "lucide-react-native/icons/eye-off";
import Target from "lucide-react-native/icons/target";
import { useTranslation } from "react-i18next";
import { useSettingControl } from "../../hooks/settings/useSettingControl";
import { useSetting } from "../../hooks/useSetting";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { SwitchRow } from "../ui/SwitchRow";

export function PreferenceSettingsSection() {
  const { t } = useTranslation("settings");
  const focusAreas = useSetting("focusAreas");
  const areScoresHidden = useSettingControl("areScoresHidden");
  const focusSummary = focusAreas.map((area) => t(`common:focusAreas.${area}`)).join(", ");
  return (
    <Section title={t("sections.preferences")}>
      <RowGroup>
        <ListRow
          icon={Target}
          title={t("focusAreas")}
          subtitle={focusSummary || t("noFocusAreas")}
          onPress={() => router.navigate("/settings/focus")}
        />
        <SwitchRow
          icon={EyeOff}
          title={t("hideScores")}
          subtitle={t("hideScoresHint")}
          isOn={areScoresHidden.value}
          onChange={areScoresHidden.onChange}
        />
      </RowGroup>
    </Section>
  );
}
