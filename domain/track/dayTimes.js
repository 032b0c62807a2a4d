// `dayOptions` is `{ timeZone, dayStartTime }`. A `date` here is the user's day, which continues
// past midnight until dayStartTime.
import { addDays, MINUTES_PER_DAY } from "../../utils/dates";
import {
  getLocalDate,
  getLocalTime,
  toEpochMs,
  toMinuteOfDay,
  toTimestamp,
} from "../../utils/times";

/** Returns the clock minutes from `startTime` forward to `endTime`: 0 to 1439. */
export function countClockMinutes(startTime, endTime) {
  return (toMinuteOfDay(endTime) - toMinuteOfDay(startTime) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Returns the minutes from `referenceTime` to the nearest occurrence of `time`: -719 to 720. */
export function getClockOffset(referenceTime, time) {
  const minuteCount = countClockMinutes(referenceTime, time);
  return minuteCount > MINUTES_PER_DAY / 2 ? minuteCount - MINUTES_PER_DAY : minuteCount;
}

export function getCalendarDate({ date, time }, { dayStartTime }) {
  return time < dayStartTime ? addDays(date, 1) : date;
}

export function toDayEpochMs({ date, time }, dayOptions) {
  return toEpochMs(getCalendarDate({ date, time }, dayOptions), time, dayOptions.timeZone);
}

/** Returns the `{ date, time }` that a form shows for `timestamp`. */
export function splitTimestamp(timestamp, dayOptions) {
  const epochMs = Date.parse(timestamp);
  return {
    date: getLocalDate(epochMs, dayOptions),
    time: getLocalTime(epochMs, dayOptions.timeZone),
  };
}

/**
 * Returns the timestamp of `date` and `time`. While both still match `previousTimestamp` it is
 * returned unchanged, because a time in the hour that a clock change repeats is ambiguous.
 */
export function joinTimestamp({ date, time, previousTimestamp }, dayOptions) {
  const previous = splitTimestamp(previousTimestamp, dayOptions);
  if (previous.date === date && previous.time === time) return previousTimestamp;
  return toTimestamp(toDayEpochMs({ date, time }, dayOptions));
}
