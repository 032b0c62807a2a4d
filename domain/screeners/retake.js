import { addDays } from "../../utils/dates";
import { RETAKE_INTERVAL_DAYS } from "./scoring";

/** Returns the first date on which a screener taken on `lastDate` can be retaken without a warning. */
export function getNextScreenerDate(lastDate) {
  return addDays(lastDate, RETAKE_INTERVAL_DAYS);
}

export function isEarlyRetake(lastDate, today) {
  return today < getNextScreenerDate(lastDate);
}
