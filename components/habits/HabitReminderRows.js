import { useTranslation } from "react-i18next";
import { useSetting } from "../../hooks/useSetting";
import { ReminderRows } from "../notifications/ReminderRows";

/** `value` is the habit's reminderTime, or null for no reminder. */
export function HabitReminderRows({ value, onChange }) {
  const { t } = useTranslation("habits");
  const defaultTime = useSetting("reminderTime");
  return (
    <ReminderRows
      title={t("editor.reminder")}
      subtitle={t("editor.reminderHint")}
      isEnabled={value !== null}
      time={value}
      onEnabledChange={(isEnabled) => onChange(isEnabled ? defaultTime : null)}
      onTimeChange={onChange}
    />
  );
}
