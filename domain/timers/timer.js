// A timer is a start time and a deadline, never a tick count, so every value here is a function
// of `nowMs` and stays correct after a locked screen or a relaunch.
import { toTimestamp } from "../../utils/times";

export function createTimer({ kind, nowMs, durationMs = null, details = {} }) {
  const deadlineAt = durationMs === null ? null : toTimestamp(nowMs + durationMs);
  return { id: kind, startedAt: toTimestamp(nowMs), deadlineAt, pausedAt: null, details };
}

/** Returns Infinity for a timer with no deadline. */
export function getDurationMs({ startedAt, deadlineAt }) {
  return deadlineAt ? Date.parse(deadlineAt) - Date.parse(startedAt) : Infinity;
}

/** Returns the running time, from 0 to the timer's duration. */
export function getElapsedMs(timer, nowMs) {
  const endMs = timer.pausedAt ? Date.parse(timer.pausedAt) : nowMs;
  return Math.min(Math.max(endMs - Date.parse(timer.startedAt), 0), getDurationMs(timer));
}

export function getRemainingMs(timer, nowMs) {
  return getDurationMs(timer) - getElapsedMs(timer, nowMs);
}

export function hasTimerEnded(timer, nowMs) {
  return getRemainingMs(timer, nowMs) === 0;
}

/** Returns `timer` with its start and deadline moved so that `elapsedMs` have run at `nowMs`. */
export function seekTimer(timer, nowMs, elapsedMs) {
  const startMs = nowMs - elapsedMs;
  return {
    ...timer,
    startedAt: toTimestamp(startMs),
    deadlineAt: timer.deadlineAt && toTimestamp(startMs + getDurationMs(timer)),
    pausedAt: timer.pausedAt && toTimestamp(nowMs),
  };
}

export function pauseTimer(timer, nowMs) {
  return { ...timer, pausedAt: timer.pausedAt ?? toTimestamp(nowMs) };
}

export function resumeTimer(timer, nowMs) {
  return { ...seekTimer(timer, nowMs, getElapsedMs(timer, nowMs)), pausedAt: null };
}
