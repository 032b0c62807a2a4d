import { getBreathingDurationMs } from "../../domain/breathing/breathCycle";
import { useTimedExercise } from "../calming/useTimedExercise";
import { useSettingControl } from "../settings/useSettingControl";

export function useBreathingScreen() {
  const exercise = useTimedExercise("breathing");
  const minutesControl = useSettingControl("breathingMinutes");
  return {
    ...exercise,
    minutesControl,
    start: () => exercise.start({ durationMs: getBreathingDurationMs(minutesControl.value) }),
  };
}
