import { useRuntime } from "../../context/RuntimeContext";
import { selectTodayCheckIn, toggleTodayMood } from "../../store/checkIns";
import { useDerivedState } from "../useDerivedState";

const CHECK_IN_FIELDS = ["checkIns", "today"];

export function useCheckIn() {
  const { store, services } = useRuntime();
  const checkIn = useDerivedState(CHECK_IN_FIELDS, selectTodayCheckIn);

  function toggleMood(mood) {
    services.haptics.playSelection();
    toggleTodayMood(store, mood);
  }

  return { selectedMood: checkIn?.mood, toggleMood };
}
