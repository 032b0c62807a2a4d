import { toSleepEntryFields } from "../domain/sleep/sleepForm";
import {
  computeSleepWindow,
  listCountedEntries,
  listRecentNights,
  WINDOW_NIGHT_COUNT,
} from "../domain/sleep/sleepWindow";
import { listRecordsInRange, saveRecord, selectRecords } from "./records";
import { createLookbackRange } from "./track";

const WEEK_NIGHT_COUNT = 7;
const TREND_NIGHT_COUNT = 28;

export const SLEEP_SUMMARY_FIELDS = ["sleepEntries", "graceFreezes", "settings", "today"];

export function deriveSleepSummary(state) {
  const { today, settings } = state;
  const trendNights = listRecentNights({
    entries: listRecordsInRange(
      state,
      "sleepEntries",
      createLookbackRange(today, TREND_NIGHT_COUNT),
    ),
    freezes: selectRecords(state, "graceFreezes"),
    today,
    nightCount: TREND_NIGHT_COUNT,
  });
  const windowEntries = listCountedEntries(trendNights.slice(-WINDOW_NIGHT_COUNT));
  return {
    trendNights,
    weekNights: trendNights.slice(-WEEK_NIGHT_COUNT),
    entryCount: windowEntries.length,
    sleepWindow: computeSleepWindow(windowEntries, settings.sleepWakeTime),
  };
}

/** Returns the entry for `nightOf` whose id is not `excludedId`, if there is one. */
export function findOtherSleepEntry(state, nightOf, excludedId) {
  const range = { startDate: nightOf, endDate: nightOf };
  return listRecordsInRange(state, "sleepEntries", range).find(({ id }) => id !== excludedId);
}

/** Saves the form `values` as a new entry, or over `entry`. */
export function saveSleepEntry(store, { entry, values, timeZone }) {
  return saveRecord(store, "sleepEntries", {
    ...(entry ?? { id: store.createId(), createdAt: store.getTimestamp() }),
    ...toSleepEntryFields(values, timeZone),
  });
}
