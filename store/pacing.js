import { BASELINE_DAY_COUNT, listPacingDays } from "../domain/pacing/baseline";
import { groupBy } from "../utils/collections";
import { listRecentDates } from "../utils/dates";
import { listRecordsInRange, selectRecords } from "./records";
import { createLookbackRange } from "./track";

const CHART_DAY_COUNT = 14;

export const PACING_FIELDS = ["pacingEntries", "graceFreezes", "today"];

function listEntriesWithBaseline(state, endDate, dayCount) {
  const range = createLookbackRange(endDate, dayCount - 1 + BASELINE_DAY_COUNT);
  return listRecordsInRange(state, "pacingEntries", range);
}

function getHighestRating(entries, fieldName) {
  return entries ? Math.max(...entries.map((entry) => entry[fieldName])) : null;
}

/** Returns the last 14 days of listPacingDays, each with its highest `fatigue` and `pain`. */
export function derivePacingChartDays(state) {
  const entries = listEntriesWithBaseline(state, state.today, CHART_DAY_COUNT);
  const entriesByDate = groupBy(entries, (entry) => entry.date);
  const freezes = selectRecords(state, "graceFreezes");
  const dates = listRecentDates(state.today, CHART_DAY_COUNT);
  return listPacingDays({ entries, freezes, dates }).map((day) => ({
    ...day,
    fatigue: getHighestRating(entriesByDate.get(day.date), "fatigueAfter"),
    pain: getHighestRating(entriesByDate.get(day.date), "pain"),
  }));
}

/** Returns the listPacingDays result for `date`, as if `unsavedEntry` (optional) were saved. */
export function derivePacingDay(state, { date, unsavedEntry }) {
  const savedEntries = listEntriesWithBaseline(state, date, 1);
  const entries = unsavedEntry
    ? [...savedEntries.filter(({ id }) => id !== unsavedEntry.id), unsavedEntry]
    : savedEntries;
  const freezes = selectRecords(state, "graceFreezes");
  return listPacingDays({ entries, freezes, dates: [date] })[0];
}
