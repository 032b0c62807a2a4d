import { useTranslation } from "react-i18next";
import { useSettingControl } from "../../hooks/settings/useSettingControl";
import { ReminderRows } from "../notifications/ReminderRows";

export function DailyReminderRows() {
  const { t } = useTranslation("settings");
  const isEnabled = useSettingControl("isReminderEnabled");
  const time = useSettingControl("reminderTime");
  return (
    <ReminderRows
      title={t("dailyReminder")}
      isEnabled={isEnabled.value}
      time={time.value}
      onEnabledChange={isEnabled.onChange}
      onTimeChange={time.onChange}
    />
  );
}
