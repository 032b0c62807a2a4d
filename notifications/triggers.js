import { toMinuteOfDay } from "../utils/times";

export function createDailyTrigger(time) {
  const minuteOfDay = toMinuteOfDay(time);
  return { type: "daily", hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60 };
}

export function createDateTrigger(epochMs) {
  return { type: "date", epochMs };
}
