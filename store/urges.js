import { summarizeRatings } from "../domain/urges/ratings";
import { omitFrozenRecords } from "./grace";
import { selectRecords } from "./records";

export const URGE_SUMMARY_FIELDS = ["urgeSessions", "graceFreezes", "settings", "timeZone"];

/** Returns summarizeRatings of the urge sessions that are not on a frozen day. */
export function deriveUrgeSummary(state) {
  const sessions = selectRecords(state, "urgeSessions");
  return summarizeRatings(omitFrozenRecords(state, "urgeSessions", sessions));
}
