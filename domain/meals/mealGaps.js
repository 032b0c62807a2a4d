import { sortByField } from "../../utils/collections";
import { MS_PER_MINUTE } from "../../utils/dates";
import { getLocalDate } from "../../utils/times";

export const WAKING_DAY_START_TIME = "04:00";
const FLAGGED_GAP_MINUTES = 4 * 60;

/** Returns the date of the waking day (04:00 to 04:00) that contains `timestamp`. */
export function getWakingDate(timestamp, timeZone) {
  return getLocalDate(Date.parse(timestamp), { timeZone, dayStartTime: WAKING_DAY_START_TIME });
}

/**
 * Returns `{ entry, gapMinutes }`, oldest first, for each entry that is 4 hours or more after the
 * previous entry of the same waking day. `entries` can be in any order.
 */
export function listMealGaps(entries, timeZone) {
  const sortedEntries = sortByField(entries, "at");
  return sortedEntries.slice(1).flatMap((entry, previousIndex) => {
    const previousAt = sortedEntries[previousIndex].at;
    const gapMinutes = Math.floor((Date.parse(entry.at) - Date.parse(previousAt)) / MS_PER_MINUTE);
    const isFlagged =
      gapMinutes >= FLAGGED_GAP_MINUTES &&
      getWakingDate(entry.at, timeZone) === getWakingDate(previousAt, timeZone);
    return isFlagged ? [{ entry, gapMinutes }] : [];
  });
}
