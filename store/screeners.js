import { getNextScreenerDate } from "../domain/screeners/retake";
import { getRecordDate, selectRecords } from "./records";

export function getScreenerDraftKey(type) {
  return `screenerResults:new:${type}`;
}

/** Returns the `results` of `type`, oldest first, with `lastDate` and `nextDate` if there are any. */
export function deriveScreenerHistory(state, type) {
  const results = selectRecords(state, "screenerResults").filter((result) => result.type === type);
  if (results.length === 0) return { results };
  const lastDate = getRecordDate(state, "screenerResults", results.at(-1));
  return { results, lastDate, nextDate: getNextScreenerDate(lastDate) };
}
