import Eye from "lucide-react-native/icons/eye";
import SquarePlus from "lucide-react-native/icons/square-plus";
import { useTranslation } from "react-i18next";
import { useWidgetSettings } from "../../hooks/widget/useWidgetSettings";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { SwitchRow } from "../ui/SwitchRow";
import { WidgetPreviewCard } from "./WidgetPreviewCard";

export function WidgetSettingsSection() {
  const { t } = useTranslation("widget");
  const { isSupported, isPinEnabled, habitNames, addWidget } = useWidgetSettings();
  if (!isSupported) return null;

  return (
    <Section title={t("settings.title")}>
      <WidgetPreviewCard />
      <RowGroup>
        <ListRow
          icon={SquarePlus}
          title={t("settings.add")}
          subtitle={t("settings.addHint")}
          onPress={addWidget}
        />
        {isPinEnabled && (
          <SwitchRow
            icon={Eye}
            title={t("settings.habitNames")}
            subtitle={t("settings.habitNamesHint")}
            isOn={habitNames.value}
            onChange={habitNames.onChange}
          />
        )}
      </RowGroup>
    </Section>
  );
}
