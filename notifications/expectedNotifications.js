import { selectHabitHistory } from "../store/habitHistories";
import { listDailyReminders } from "./dailyReminder";
import { listHabitReminders, selectReminderHabits } from "./habitReminders";
import { listDoseReminders, listRefillReminders } from "./medicationReminders";
import { listTimerNotifications } from "./timerNotifications";
import { limitUpcoming } from "./triggers";

export const CHANNEL_IDS = ["reminders", "medications", "timers"];

/** Returns the parts of `state` that listExpectedNotifications depends on. */
export function selectNotificationInputs(state) {
  return [
    state.notificationPermission,
    state.settings,
    state.deviceSettings,
    state.deviceLocale,
    state.today,
    state.timeZone,
    state.timers,
    state.medications,
    state.graceFreezes,
    state.habits,
    ...selectReminderHabits(state).map((habit) => selectHabitHistory(state, habit.id)),
  ];
}

/**
 * Returns every notification that should exist at `nowMs`: at most `maxCount` upcoming ones, highest
 * priority first, then those whose time has passed and that still apply.
 */
export function listExpectedNotifications({ state, t, nowMs, maxCount }) {
  if (state.notificationPermission !== "granted") return [];
  const notifications = [
    ...listTimerNotifications({ state, t }),
    ...listDoseReminders({ state, t }),
    ...listRefillReminders({ state, t }),
    ...listDailyReminders({ state, t }),
    ...listHabitReminders({ state, t, nowMs, maxCount }),
  ];
  return limitUpcoming(notifications, { nowMs, maxCount });
}
