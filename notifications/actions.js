import { logHabit } from "../store/habitLogs";
import { HABIT_CATEGORY_ID } from "./habitReminders";

export const LOG_BRONZE_ACTION_ID = "logBronze";

/** Returns the action buttons of each notification category. */
export function listCategories(t) {
  const logBronze = { id: LOG_BRONZE_ACTION_ID, title: t("notifications:habit.logBronze") };
  return [{ id: HABIT_CATEGORY_ID, actions: [logBronze] }];
}

/**
 * Logs Bronze on the date that a habit reminder's `data` carries, and returns logHabit's result.
 * It is idempotent, because Android delivers one press to both the task and a running app.
 */
export function logBronzeFromReminder(store, { habitId, date }) {
  return logHabit(store, { habitId, date, tier: "bronze" });
}
