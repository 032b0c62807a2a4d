import { useTranslation } from "react-i18next";
import { DataSettingsSection } from "../../../components/backup/DataSettingsSection";
import { NotificationSettingsRows } from "../../../components/notifications/NotificationSettingsRows";
import { AboutSettingsSection } from "../../../components/settings/AboutSettingsSection";
import { CrisisSettingsSection } from "../../../components/settings/CrisisSettingsSection";
import { DailyReminderRows } from "../../../components/settings/DailyReminderRows";
import { DeleteAllRow } from "../../../components/settings/DeleteAllRow";
import { GeneralSettingsSection } from "../../../components/settings/GeneralSettingsSection";
import { HabitSettingsSection } from "../../../components/settings/HabitSettingsSection";
import { HelpRow } from "../../../components/settings/HelpRow";
import { PreferenceSettingsSection } from "../../../components/settings/PreferenceSettingsSection";
import { PrivacySettingsSection } from "../../../components/settings/PrivacySettingsSection";
import { ScreenLayout } from "../../../components/ui/ScreenLayout";
import { Section } from "../../../components/ui/Section";
import { StackHeader } from "../../../components/ui/StackHeader";
import { WidgetSettingsSection } from "../../../components/widget/WidgetSettingsSection";

export default function SettingsScreen() {
  const { t } = useTranslation("settings");
  return (
    <ScreenLayout header={<StackHeader title={t("title")} />}>
      <HelpRow />
      <GeneralSettingsSection />
      <PreferenceSettingsSection />
      <Section title={t("sections.reminders")}>
        <DailyReminderRows />
        <NotificationSettingsRows />
      </Section>
      <HabitSettingsSection />
      <WidgetSettingsSection />
      <PrivacySettingsSection />
      <CrisisSettingsSection />
      <DataSettingsSection />
      <AboutSettingsSection />
      <DeleteAllRow />
    </ScreenLayout>
  );
}
