import { addDays } from "../utils/dates";

export function selectDayOptions({ timeZone, settings }) {
  return { timeZone, dayStartTime: settings.dayStartTime };
}

/** Returns the range for listRecordsInRange from `dayCount` days before `endDate` to `endDate`. */
export function createLookbackRange(endDate, dayCount) {
  return { startDate: addDays(endDate, -dayCount), endDate };
}
