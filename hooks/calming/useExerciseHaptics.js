import { useServices } from "../../context/RuntimeContext";
import { useSetting } from "../useSetting";

function doNothing() {}

const DISABLED_HAPTICS = { playImpact: doNothing, playSuccess: doNothing };

/** Returns `{ playImpact, playSuccess }`, which do nothing while exercise haptics are off. */
export function useExerciseHaptics() {
  const { haptics } = useServices();
  return useSetting("isExerciseHapticsEnabled") ? haptics : DISABLED_HAPTICS;
}
