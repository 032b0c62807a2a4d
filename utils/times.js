// A time is an HH:mm string. An instant is epoch milliseconds (`epochMs`) or an ISO `timestamp`.
// Every conversion takes an explicit `timeZone`, because on Hermes `Date` can keep the previous
// zone after travel.
import { fromDayNumber, MINUTES_PER_DAY, MS_PER_DAY, MS_PER_MINUTE, toDayNumber } from "./dates";

const MS_PER_WEEK = 7 * MS_PER_DAY;
const cacheByTimeZone = new Map();

function createTimeZoneCache(timeZone) {
  const formatter = new Intl.DateTimeFormat("en-US", {
    timeZone,
    hour12: false,
    year: "numeric",
    month: "numeric",
    day: "numeric",
    hour: "numeric",
    minute: "numeric",
  });
  cacheByTimeZone.set(timeZone, { formatter, offsetByWeek: new Map() });
  return cacheByTimeZone.get(timeZone);
}

function readOffsetMs(formatter, epochMs) {
  const [month, day, year, hour, minute] = formatter.format(epochMs).match(/\d+/g).map(Number);
  const minuteStartMs = Math.floor(epochMs / MS_PER_MINUTE) * MS_PER_MINUTE;
  // hour12: false formats midnight as hour 24 on some engines.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - minuteStartMs;
}

// Intl calls are slow, so the offset is cached per week. A week with a clock change caches null.
function getOffsetMs(epochMs, timeZone) {
  const { formatter, offsetByWeek } =
    cacheByTimeZone.get(timeZone) ?? createTimeZoneCache(timeZone);
  const week = Math.floor(epochMs / MS_PER_WEEK);
  let weekOffsetMs = offsetByWeek.get(week);
  if (weekOffsetMs === undefined) {
    const startOffsetMs = readOffsetMs(formatter, week * MS_PER_WEEK);
    const endOffsetMs = readOffsetMs(formatter, (week + 1) * MS_PER_WEEK);
    weekOffsetMs = startOffsetMs === endOffsetMs ? startOffsetMs : null;
    offsetByWeek.set(week, weekOffsetMs);
  }
  return weekOffsetMs ?? readOffsetMs(formatter, epochMs);
}

/** Returns the minutes from 00:00 to `time`. */
export function toMinuteOfDay(time) {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Returns `minuteCount` as a time, wrapping at midnight in both directions. */
export function fromMinuteOfDay(minuteCount) {
  const minuteOfDay = ((minuteCount % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const hours = String(Math.floor(minuteOfDay / 60)).padStart(2, "0");
  return `${hours}:${String(minuteOfDay % 60).padStart(2, "0")}`;
}

export function toTimestamp(epochMs) {
  return new Date(epochMs).toISOString();
}

/**
 * Returns the date that `epochMs` belongs to when a day begins at `dayStartTime`.
 * The app, the widget and notification actions all derive "today" from this function.
 */
export function getLocalDate(epochMs, dayOptions) {
  return fromDayNumber(createDayNumberGetter(dayOptions)(epochMs));
}

/** Returns getLocalDate as a function from `epochMs` to a day number, for converting many instants. */
export function createDayNumberGetter({ timeZone, dayStartTime = "00:00" }) {
  const dayStartMs = toMinuteOfDay(dayStartTime) * MS_PER_MINUTE;
  return (epochMs) =>
    Math.floor((epochMs + getOffsetMs(epochMs, timeZone) - dayStartMs) / MS_PER_DAY);
}

export function getLocalTime(epochMs, timeZone) {
  return fromMinuteOfDay(Math.floor((epochMs + getOffsetMs(epochMs, timeZone)) / MS_PER_MINUTE));
}

/**
 * Returns the instant of `time` on the calendar `date`. A time that a clock change repeats gives
 * its first occurrence; a time that it skips moves forward by the size of the change.
 */
export function toEpochMs(date, time, timeZone) {
  const localMs = toDayNumber(date) * MS_PER_DAY + toMinuteOfDay(time) * MS_PER_MINUTE;
  const offsetBeforeMs = getOffsetMs(localMs - MS_PER_DAY, timeZone);
  const offsetMs = getOffsetMs(localMs - offsetBeforeMs, timeZone);
  const isExistingTime = getOffsetMs(localMs - offsetMs, timeZone) === offsetMs;
  return localMs - (isExistingTime ? offsetMs : offsetBeforeMs);
}
