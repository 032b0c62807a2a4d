import { listDailyReminders } from "./dailyReminder";
import { listTimerNotifications } from "./timerNotifications";

export const CHANNEL_IDS = ["reminders", "timers"];

// iOS holds 64 pending notifications.
const MAX_SCHEDULED_COUNT = 60;

/** Returns the parts of `state` that listExpectedNotifications depends on. */
export function selectNotificationInputs(state) {
  const { settings, graceFreezes, timers, today, timeZone, deviceLocale } = state;
  return [
    settings,
    graceFreezes,
    timers,
    today,
    timeZone,
    deviceLocale,
    state.notificationPermission,
  ];
}

/** Returns every notification that should be scheduled at `nowMs`, highest priority first. */
export function listExpectedNotifications({ state, t, nowMs }) {
  if (state.notificationPermission !== "granted") return [];
  return [...listTimerNotifications({ state, t }), ...listDailyReminders({ state, t })]
    .filter(({ trigger }) => trigger.type === "daily" || trigger.epochMs > nowMs)
    .slice(0, MAX_SCHEDULED_COUNT);
}
