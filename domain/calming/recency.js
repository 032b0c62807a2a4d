const MAX_AGE_MS = 60 * 60_000;

/** Returns whether an exercise that was last used at `timestamp` reopens where it was left. */
export function isRecent(timestamp, nowMs) {
  return nowMs - Date.parse(timestamp) < MAX_AGE_MS;
}
