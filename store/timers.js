import { createTimer } from "../domain/timers/timer";
import { saveRecord, selectRecord } from "./records";

export function selectTimer(state, kind) {
  return selectRecord(state, "timers", kind);
}

/** Starts the timer of `kind`, replacing any that runs. A null `durationMs` means no deadline. */
export function startTimer(store, { kind, durationMs, details }) {
  const timer = createTimer({ kind, nowMs: store.getNowMs(), durationMs, details });
  return saveRecord(store, "timers", timer);
}

/** Replaces the timer of `kind` with `transform(timer, nowMs)`, such as pauseTimer. */
export function updateTimer(store, kind, transform) {
  const timer = selectTimer(store.getState(), kind);
  return timer ? saveRecord(store, "timers", transform(timer, store.getNowMs())) : store.flush();
}
