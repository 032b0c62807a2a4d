import Languages from "lucide-react-native/icons/languages";
import SunMoon from "lucide-react-native/icons/sun-moon";
import Sunrise from "lucide-react-native/icons/sunrise";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { DAY_START_TIMES, THEMES } from "../../domain/settings/schemas";
import { useLanguageChoice } from "../../hooks/settings/useLanguageChoice";
import { useSettingControl } from "../../hooks/settings/useSettingControl";
import { OptionRow } from "../ui/OptionRow";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";

export function GeneralSettingsSection() {
  const { t } = useTranslation("settings");
  const { formatTime } = useFormatters();
  const languageChoice = useLanguageChoice();
  const theme = useSettingControl("theme");
  const dayStartTime = useSettingControl("dayStartTime");
  return (
    <Section title={t("sections.general")}>
      <RowGroup>
        <OptionRow icon={Languages} {...languageChoice} />
        <OptionRow
          icon={SunMoon}
          title={t("theme")}
          options={THEMES.map((value) => ({ value, label: t(`themes.${value}`) }))}
          {...theme}
        />
        <OptionRow
          icon={Sunrise}
          title={t("dayStart")}
          message={t("dayStartHint")}
          options={DAY_START_TIMES.map((value) => ({ value, label: formatTime(value) }))}
          {...dayStartTime}
        />
      </RowGroup>
    </Section>
  );
}
