import { selectActiveFreeze } from "../store/grace";
import { createDailyTrigger } from "./triggers";

export function listDailyReminders({ state, t }) {
  const { isReminderEnabled, reminderTime } = state.settings;
  if (!isReminderEnabled || selectActiveFreeze(state)) return [];
  return [
    {
      id: "daily",
      channelId: "reminders",
      title: t("notifications:daily.title"),
      body: t("notifications:daily.body"),
      data: { path: "/" },
      trigger: createDailyTrigger(reminderTime),
    },
  ];
}
