import Globe from "lucide-react-native/icons/globe";
import { useTranslation } from "react-i18next";
import { useServices } from "../../context/RuntimeContext";
import { useCrisisCountry } from "../../hooks/crisis/useCrisisCountry";
import { useSettingControl } from "../../hooks/settings/useSettingControl";
import { CountryRow } from "../crisis/CountryRow";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { SwitchRow } from "../ui/SwitchRow";

export function CrisisSettingsSection() {
  const { t } = useTranslation("settings");
  const { crisisSource } = useServices();
  const countryChoice = useCrisisCountry();
  const isLookupEnabled = useSettingControl("isCrisisLookupEnabled");
  return (
    <Section title={t("sections.crisis")}>
      <RowGroup>
        <CountryRow {...countryChoice} />
        {crisisSource.isConfigured && (
          <SwitchRow
            icon={Globe}
            title={t("crisisLookup")}
            subtitle={t("crisisLookupHint")}
            isOn={isLookupEnabled.value}
            onChange={isLookupEnabled.onChange}
          />
        )}
      </RowGroup>
    </Section>
  );
}
