import { RATING_INTERVAL_MINUTES, STALE_AFTER_MINUTES } from "../../constants/exposures";
import { MS_PER_MINUTE } from "../../utils/dates";
import { createTimer } from "../timers/timer";
import { getElapsedMinutes, getIntervalIndex } from "./exposureMetrics";

function getLastRatingMinute({ sudsReadings }) {
  return Math.max(0, ...sudsReadings.map(({ minute }) => minute));
}

/** Returns the minute of the last rating or compulsion. The exposure cannot have ended before it. */
export function getLastActivityMinute(exposure) {
  return Math.max(getLastRatingMinute(exposure), ...exposure.compulsionMinutes);
}

/** Returns the minute up to which `exposure` probably ran: its last activity or its target. */
export function getLikelyEndMinute(exposure) {
  return Math.max(getLastActivityMinute(exposure), exposure.targetMinutes ?? 0);
}

/** `resumedAtMs` is when the user last said that the exposure is still going, if they have. */
export function isExposureStale(exposure, nowMs, resumedAtMs = null) {
  const resumedMinute = resumedAtMs === null ? 0 : getElapsedMinutes(exposure, resumedAtMs);
  const idleStartMinute = Math.max(getLikelyEndMinute(exposure), resumedMinute);
  return getElapsedMinutes(exposure, nowMs) - idleStartMinute >= STALE_AFTER_MINUTES;
}

/** Returns the minute at which the first interval after the last rating begins. */
export function getNextRatingMinute(exposure) {
  return (getIntervalIndex(getLastRatingMinute(exposure)) + 1) * RATING_INTERVAL_MINUTES;
}

export function getEpochMsAtMinute(exposure, minute) {
  return Date.parse(exposure.startAt) + minute * MS_PER_MINUTE;
}

/**
 * Returns the timer that schedules the notifications of the open `exposure`. Once the target has
 * passed at `nowMs` it has no deadline, so the rating notifications continue.
 */
export function createExposureTimer(exposure, nowMs) {
  const { id, startAt, targetMinutes } = exposure;
  const isBeforeTarget =
    targetMinutes !== null && getElapsedMinutes(exposure, nowMs) < targetMinutes;
  return createTimer({
    kind: "exposure",
    nowMs: Date.parse(startAt),
    durationMs: isBeforeTarget ? targetMinutes * MS_PER_MINUTE : null,
    details: { exposureId: id },
  });
}

/** Returns `exposure` with a reading of `suds` at `nowMs`, which replaces one of the same minute. */
export function addSudsReading(exposure, suds, nowMs) {
  const minute = getElapsedMinutes(exposure, nowMs);
  const otherReadings = exposure.sudsReadings.filter((reading) => reading.minute !== minute);
  return { ...exposure, sudsReadings: [...otherReadings, { minute, suds }] };
}
