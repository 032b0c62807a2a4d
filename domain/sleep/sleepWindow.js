import { mean, median } from "simple-statistics";
import { addDays, listRecentDates } from "../../utils/dates";
import { fromMinuteOfDay, toMinuteOfDay } from "../../utils/times";
import { isFrozen } from "../grace/freezes";
import { getClockOffset } from "../track/dayTimes";
import { computeSleepMetrics } from "./sleepMetrics";

export const WINDOW_NIGHT_COUNT = 14;
export const REQUIRED_ENTRY_COUNT = 7;
const LOW_EFFICIENCY_PERCENT = 85;
const HIGH_EFFICIENCY_PERCENT = 90;
const ADJUSTMENT_MIN = 15;
const MINIMUM_LENGTH_MIN = 5 * 60;

/**
 * Returns `{ date, entry, isFrozen }` for the last `nightCount` nights, oldest first. The last
 * night is yesterday's, or today's once it has an entry. A night without an entry has none.
 */
export function listRecentNights({ entries, freezes, today, nightCount }) {
  const entryByDate = new Map(entries.map((entry) => [entry.nightOf, entry]));
  const lastNight = entryByDate.has(today) ? today : addDays(today, -1);
  return listRecentDates(lastNight, nightCount).map((date) => ({
    date,
    entry: entryByDate.get(date),
    isFrozen: isFrozen(freezes, date),
  }));
}

/** Returns the entries of `nights` that count in an average. */
export function listCountedEntries(nights) {
  return nights.filter((night) => night.entry && !night.isFrozen).map((night) => night.entry);
}

/** Returns the mean `totalSleepMin` and `efficiencyPercent` of `entries`, or null for none. */
export function computeSleepAverages(entries) {
  if (entries.length === 0) return null;
  const metrics = entries.map(computeSleepMetrics);
  const efficiencyPercent = mean(metrics.map((metric) => metric.efficiencyPercent));
  return {
    totalSleepMin: Math.round(mean(metrics.map((metric) => metric.totalSleepMin))),
    // Removes floating-point error, so a mean of exactly 85 or 90 is on the right side.
    efficiencyPercent: Number(efficiencyPercent.toFixed(6)),
  };
}

function getAdjustmentMin(efficiencyPercent) {
  if (efficiencyPercent >= HIGH_EFFICIENCY_PERCENT) return ADJUSTMENT_MIN;
  return efficiencyPercent < LOW_EFFICIENCY_PERCENT ? -ADJUSTMENT_MIN : 0;
}

// Offsets from one of the times keep 23:50 and 00:10 adjacent.
function getMedianTime(times) {
  const offsets = times.map((time) => getClockOffset(times[0], time));
  return fromMinuteOfDay(toMinuteOfDay(times[0]) + Math.round(median(offsets)));
}

/**
 * Returns the sleep window of the counted `entries`, or null with fewer than REQUIRED_ENTRY_COUNT.
 * It ends at `chosenWakeTime`, or at the median outOfBed when that is null.
 */
export function computeSleepWindow(entries, chosenWakeTime) {
  if (entries.length < REQUIRED_ENTRY_COUNT) return null;
  const { totalSleepMin, efficiencyPercent } = computeSleepAverages(entries);
  const adjustmentMin = getAdjustmentMin(efficiencyPercent);
  const lengthMin = Math.max(totalSleepMin + adjustmentMin, MINIMUM_LENGTH_MIN);
  const wakeTime = chosenWakeTime ?? getMedianTime(entries.map((entry) => entry.outOfBed));
  return {
    bedTime: fromMinuteOfDay(toMinuteOfDay(wakeTime) - lengthMin),
    wakeTime,
    lengthMin,
    averageSleepMin: totalSleepMin,
    adjustmentMin,
    isRaisedToMinimum: totalSleepMin + adjustmentMin < MINIMUM_LENGTH_MIN,
  };
}
