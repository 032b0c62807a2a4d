import { getWakingDate } from "../domain/meals/mealGaps";
import { joinTimestamp } from "../domain/track/dayTimes";
import { groupBy } from "../utils/collections";
import { addDays, listRecentDates } from "../utils/dates";
import { listRecordsInRange, saveRecord } from "./records";
import { createLookbackRange, selectDayOptions } from "./track";

const WEEK_DAY_COUNT = 7;

export const MEAL_WEEK_FIELDS = ["mealEntries", "settings", "timeZone", "today"];

/** Returns `{ date, records }` for each of the last seven waking days, oldest first. */
export function deriveMealWeek(state) {
  // A waking day and the user's day can differ by one date in either direction.
  const range = createLookbackRange(addDays(state.today, 1), WEEK_DAY_COUNT + 1);
  const entriesByDate = groupBy(listRecordsInRange(state, "mealEntries", range), ({ at }) =>
    getWakingDate(at, state.timeZone),
  );
  return listRecentDates(state.today, WEEK_DAY_COUNT).map((date) => ({
    date,
    records: entriesByDate.get(date) ?? [],
  }));
}

/** Saves the form `values` as a new entry, or over `entry`. */
export function saveMealEntry(store, { entry, values: { date, time, ...fields } }) {
  const previousTimestamp = entry?.at ?? store.getTimestamp();
  return saveRecord(store, "mealEntries", {
    ...fields,
    id: entry?.id ?? store.createId(),
    at: joinTimestamp({ date, time, previousTimestamp }, selectDayOptions(store.getState())),
  });
}
