import { toMinuteOfDay } from "../utils/times";

export function createDailyTrigger(time) {
  const minuteOfDay = toMinuteOfDay(time);
  return { type: "daily", hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60 };
}

export function createDateTrigger(epochMs) {
  return { type: "date", epochMs };
}

/** Returns whether the time of `trigger` is at or before `nowMs`. A daily trigger never is. */
export function hasTriggerPassed(trigger, nowMs) {
  return trigger.type === "date" && trigger.epochMs <= nowMs;
}

/** Returns the first `maxCount` of `items` whose trigger is upcoming, and all that have passed. */
export function limitUpcoming(items, { nowMs, maxCount }) {
  const upcomingItems = items.filter(({ trigger }) => !hasTriggerPassed(trigger, nowMs));
  const passedItems = items.filter(({ trigger }) => hasTriggerPassed(trigger, nowMs));
  return [...upcomingItems.slice(0, maxCount), ...passedItems];
}
