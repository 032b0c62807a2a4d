import { useStore } from "../../context/RuntimeContext";
import {
  getStepStartMs,
  MUSCLE_GROUPS,
  RELAXATION_DURATION_MS,
} from "../../domain/relaxation/steps";
import { seekTimer } from "../../domain/timers/timer";
import { updateTimer } from "../../store/timers";
import { useTimedExercise } from "../calming/useTimedExercise";

export function useRelaxationScreen() {
  const store = useStore();
  const exercise = useTimedExercise("relaxation");

  function seekToStep(stepIndex) {
    if (stepIndex === MUSCLE_GROUPS.length) return exercise.finish();
    return updateTimer(store, "relaxation", (timer, nowMs) =>
      seekTimer(timer, nowMs, getStepStartMs(stepIndex)),
    );
  }

  return {
    ...exercise,
    seekToStep,
    start: () => exercise.start({ durationMs: RELAXATION_DURATION_MS }),
  };
}
