import { getElapsedMs, hasTimerEnded } from "../domain/timers/timer";
import { toTimestamp } from "../utils/times";
import { putRecord, removeRecord } from "./changes";
import { putExerciseResult } from "./exerciseResults";
import { selectRecords } from "./records";
import { selectTimer } from "./timers";

// An exposure ends only when the user finishes it.
const SELF_COMPLETING_KINDS = ["urge", "breathing", "relaxation"];

// The id derives from `startedAt`, so completing again after an interrupted write adds no session.
function createUrgeSession(timer, elapsedMs) {
  return {
    id: `urge-${Date.parse(timer.startedAt)}`,
    at: timer.startedAt,
    durationSec: Math.round(elapsedMs / 1000),
    urgeStart: timer.details.urgeStart,
  };
}

function listCompletionChanges(timer, nowMs) {
  const elapsedMs = getElapsedMs(timer, nowMs);
  const endedAt = hasTimerEnded(timer, nowMs) ? timer.deadlineAt : toTimestamp(nowMs);
  const session = timer.id === "urge" ? createUrgeSession(timer, elapsedMs) : null;
  return [
    ...(session ? [putRecord("urgeSessions", session)] : []),
    putExerciseResult(timer.id, { endedAt, elapsedMs, sessionId: session?.id ?? null }),
    removeRecord("timers", timer.id),
  ];
}

function completeTimers(store, timers) {
  if (timers.length === 0) return store.flush();
  const nowMs = store.getNowMs();
  return store.commit(timers.flatMap((timer) => listCompletionChanges(timer, nowMs)));
}

export function listSelfCompletingTimers(state) {
  return selectRecords(state, "timers").filter(({ id }) => SELF_COMPLETING_KINDS.includes(id));
}

/** Completes the timer of `kind` now, also before its deadline. */
export function completeTimer(store, kind) {
  const timer = selectTimer(store.getState(), kind);
  return completeTimers(store, timer ? [timer] : []);
}

/**
 * Completes every urge, breathing and relaxation timer whose deadline has passed, and resolves to
 * whether the changes are stored. It is idempotent, and does nothing before the store has loaded.
 */
export function completeEndedTimers(store) {
  const nowMs = store.getNowMs();
  const timers = listSelfCompletingTimers(store.getState());
  const endedTimers = timers.filter((timer) => hasTimerEnded(timer, nowMs));
  return completeTimers(store, endedTimers);
}
