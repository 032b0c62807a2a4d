import { quantile } from "simple-statistics";
import { isFrozen } from "../grace/freezes";

/** The collections whose records count as activity, in the order of the weekly review. */
export const ACTIVITY_COLLECTIONS = [
  "habitLogs",
  "thoughtRecords",
  "exposures",
  "urgeSessions",
  "functionalAnalyses",
  "screenerResults",
  "sleepEntries",
  "mealEntries",
  "pacingEntries",
  "doseLogs",
  "checkIns",
  "reflections",
];

/**
 * Returns `{ date, level }` for each of `dates`, given the record count of each in `totals`.
 * `level` is "low", "medium" or "high" by tertile among the active days, so the scale is the
 * user's own. A day with no record is "frozen" or null.
 */
export function listActivityLevels({ dates, totals, freezes }) {
  const activeTotals = totals.filter((total) => total > 0);
  const [lowMaximum, mediumMaximum] =
    activeTotals.length > 0 ? quantile(activeTotals, [1 / 3, 2 / 3]) : [];

  function getLevel(date, total) {
    if (total === 0) return isFrozen(freezes, date) ? "frozen" : null;
    if (total <= lowMaximum) return "low";
    return total <= mediumMaximum ? "medium" : "high";
  }

  return dates.map((date, index) => ({ date, level: getLevel(date, totals[index]) }));
}
