import { mean } from "simple-statistics";

const SUMMARY_SESSION_COUNT = 12;

export function hasBothRatings({ urgeStart, urgeEnd }) {
  return urgeStart !== null && urgeEnd !== null;
}

/** Returns "lower", "same" or "higher", or null when a rating is missing. */
export function getRatingChange(session) {
  if (!hasBothRatings(session)) return null;
  if (session.urgeEnd === session.urgeStart) return "same";
  return session.urgeEnd < session.urgeStart ? "lower" : "higher";
}

/**
 * Returns the newest of `sessions` (oldest first) that have both ratings, with the mean of each
 * rating. Returns null when there are none.
 */
export function summarizeRatings(sessions) {
  const ratedSessions = sessions.filter(hasBothRatings).slice(-SUMMARY_SESSION_COUNT);
  if (ratedSessions.length === 0) return null;
  return {
    ratedSessions,
    meanStart: mean(ratedSessions.map((session) => session.urgeStart)),
    meanEnd: mean(ratedSessions.map((session) => session.urgeEnd)),
  };
}
