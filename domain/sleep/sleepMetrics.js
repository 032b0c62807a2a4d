import { addDays, MINUTES_PER_DAY, MS_PER_MINUTE } from "../../utils/dates";
import { toEpochMs, toMinuteOfDay } from "../../utils/times";
import { countClockMinutes } from "../track/dayTimes";

const NOON = "12:00";

/**
 * Returns the instant of the first `time` at or after the entry's lightsOut.
 * An entry without a timeZone uses the device's.
 */
export function getNightEpochMs({ nightOf, lightsOut, timeZone }, time) {
  const lightsOutDate = lightsOut < NOON ? addDays(nightOf, 1) : nightOf;
  return toEpochMs(time < lightsOut ? addDays(lightsOutDate, 1) : lightsOutDate, time, timeZone);
}

function countMinutesUntilOutOfBed(entry, time) {
  return (getNightEpochMs(entry, entry.outOfBed) - getNightEpochMs(entry, time)) / MS_PER_MINUTE;
}

/** Returns the elapsed minutes in bed and asleep, and the sleep efficiency, of one diary entry. */
export function computeSleepMetrics(entry) {
  const timeInBedMin = countMinutesUntilOutOfBed(entry, entry.lightsOut);
  const totalSleepMin = timeInBedMin - entry.latencyMin - entry.wasoMin;
  const efficiencyPercent = timeInBedMin > 0 ? (totalSleepMin * 100) / timeInBedMin : 0;
  return { timeInBedMin, totalSleepMin, efficiencyPercent };
}

/** computeSleepMetrics with `defaultTimeZone` for an entry that stores no timeZone. */
export function computeSleepMetricsInZone(entry, defaultTimeZone) {
  return computeSleepMetrics({ ...entry, timeZone: entry.timeZone ?? defaultTimeZone });
}

/** Returns the elapsed minutes from finalWake to outOfBed. */
export function countFinalAwakeMinutes(entry) {
  return countMinutesUntilOutOfBed(entry, entry.finalWake);
}

/** Returns the `[start, end]` of `inBed` and `asleep`, in clock minutes from 00:00 on nightOf. */
export function getNightSpans({ bedTime, lightsOut, latencyMin, finalWake, outOfBed }) {
  const lightsOutMinute = toMinuteOfDay(lightsOut) + (lightsOut < NOON ? MINUTES_PER_DAY : 0);
  const outOfBedMinute = lightsOutMinute + countClockMinutes(lightsOut, outOfBed);
  const wakeMinute = Math.min(
    lightsOutMinute + countClockMinutes(lightsOut, finalWake),
    outOfBedMinute,
  );
  return {
    inBed: [lightsOutMinute - countClockMinutes(bedTime, lightsOut), outOfBedMinute],
    asleep: [Math.min(lightsOutMinute + latencyMin, wakeMinute), wakeMinute],
  };
}
