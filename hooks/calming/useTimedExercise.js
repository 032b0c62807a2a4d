import { useEffect, useEffectEvent, useState } from "react";
import { useSelector, useStore } from "../../context/RuntimeContext";
import { isRecent } from "../../domain/calming/recency";
import { pauseTimer, resumeTimer } from "../../domain/timers/timer";
import { deriveExerciseResult, dismissExerciseResult } from "../../store/exerciseResults";
import { deleteRecord } from "../../store/records";
import { completeTimer } from "../../store/timerCompletion";
import { selectTimer, startTimer, updateTimer } from "../../store/timers";
import { useNotificationPermission } from "../notifications/useNotificationPermission";
import { useKeepAwake } from "../timers/useKeepAwake";
import { useDerivedState } from "../useDerivedState";
import { useClosableState } from "./useClosableState";
import { useExerciseHaptics } from "./useExerciseHaptics";

const END_HAPTIC_WINDOW_MS = 2000;

function useEndHaptic(endedAt) {
  const store = useStore();
  const haptics = useExerciseHaptics();
  const playIfJustEnded = useEffectEvent(() => {
    if (store.getNowMs() - Date.parse(endedAt) < END_HAPTIC_WINDOW_MS) haptics.playSuccess();
  });
  useEffect(() => {
    if (endedAt) playIfJustEnded();
  }, [endedAt]);
}

/**
 * Returns the stored `timer` and `result` of the exercise `kind`, with its controls.
 * `finish` ends the timer with a result; `close` discards both and goes back.
 */
export function useTimedExercise(kind) {
  const store = useStore();
  const { requestForTimer } = useNotificationPermission();
  const [openedAtMs] = useState(store.getNowMs);
  const storedTimer = useSelector((state) => selectTimer(state, kind));
  const storedResult = useDerivedState(["drafts"], deriveExerciseResult, kind);
  const [{ timer, result }, close] = useClosableState(
    { timer: storedTimer, result: storedResult },
    () => {
      deleteRecord(store, "timers", kind);
      dismissExerciseResult(store, kind);
    },
  );
  const isPaused = Boolean(timer?.pausedAt);
  useKeepAwake(Boolean(timer) && !isPaused);
  useEndHaptic(result?.endedAt);

  function start({ durationMs, details }) {
    startTimer(store, { kind, durationMs, details });
    dismissExerciseResult(store, kind);
    requestForTimer();
  }

  return {
    timer,
    result,
    hasRecentResult: Boolean(result) && isRecent(result.endedAt, openedAtMs),
    isPaused,
    start,
    togglePause: () => updateTimer(store, kind, isPaused ? resumeTimer : pauseTimer),
    finish: () => completeTimer(store, kind),
    close,
  };
}
