import { useTranslation } from "react-i18next";
import { DataSettingsSection } from "../../../components/backup/DataSettingsSection";
import { TimerAlertSettingsRow } from "../../../components/notifications/TimerAlertSettingsRow";
import { DailyReminderRows } from "../../../components/settings/DailyReminderRows";
import { GeneralSettingsSection } from "../../../components/settings/GeneralSettingsSection";
import { HabitSettingsSection } from "../../../components/settings/HabitSettingsSection";
import { ScreenLayout } from "../../../components/ui/ScreenLayout";
import { Section } from "../../../components/ui/Section";
import { StackHeader } from "../../../components/ui/StackHeader";
import { WidgetSettingsSection } from "../../../components/widget/WidgetSettingsSection";

export default function SettingsScreen() {
  const { t } = useTranslation("settings");
  return (
    <ScreenLayout header={<StackHeader title={t("title")} />}>
      <GeneralSettingsSection />
      <Section title={t("sections.reminders")}>
        <DailyReminderRows />
        <TimerAlertSettingsRow />
      </Section>
      <HabitSettingsSection />
      <WidgetSettingsSection />
      <DataSettingsSection />
    </ScreenLayout>
  );
}
