import { addDays, listRecentDates } from "../../utils/dates";
import { isFrozen } from "../grace/freezes";

export const BASELINE_DAY_COUNT = 7;
const BOOM_THRESHOLD_PERCENT = 120;

function sumMinutesByDate(entries) {
  const minutesByDate = new Map();
  for (const { date, minutes } of entries) {
    minutesByDate.set(date, (minutesByDate.get(date) ?? 0) + minutes);
  }
  return minutesByDate;
}

function listBaselineTotals({ minutesByDate, freezes, date }) {
  if (isFrozen(freezes, date)) return [];
  return listRecentDates(addDays(date, -1), BASELINE_DAY_COUNT)
    .filter((previousDate) => minutesByDate.has(previousDate) && !isFrozen(freezes, previousDate))
    .map((previousDate) => minutesByDate.get(previousDate));
}

/**
 * Returns `{ date, minutes, baselineMinutes, isBoom }` for each of `dates`. `entries` must also
 * cover the BASELINE_DAY_COUNT days before the first date. `minutes` is null on a date without
 * entries; `baselineMinutes` is null on a frozen date and where there is no day to average.
 */
export function listPacingDays({ entries, freezes, dates }) {
  const minutesByDate = sumMinutesByDate(entries);
  return dates.map((date) => {
    const minutes = minutesByDate.get(date) ?? null;
    const totals = listBaselineTotals({ minutesByDate, freezes, date });
    if (totals.length === 0) return { date, minutes, baselineMinutes: null, isBoom: false };
    const totalMinutes = totals.reduce((sum, total) => sum + total, 0);
    // The comparison is in integers, so exactly 120% is never a boom through rounding.
    const isBoom = (minutes ?? 0) * totals.length * 100 > totalMinutes * BOOM_THRESHOLD_PERCENT;
    return { date, minutes, baselineMinutes: totalMinutes / totals.length, isBoom };
  });
}

/** Returns the minutes above which a listPacingDays day is a boom, or null without a baseline. */
export function getBoomThresholdMinutes({ baselineMinutes }) {
  return baselineMinutes === null ? null : (baselineMinutes * BOOM_THRESHOLD_PERCENT) / 100;
}
