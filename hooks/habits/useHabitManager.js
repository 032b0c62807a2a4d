import { useRuntime, useSelector } from "../../context/RuntimeContext";
import { moveHabit, selectActiveHabits, selectArchivedHabits } from "../../store/habits";
import { useRestoreHabit } from "./useHabitEditor";

export function useHabitManager() {
  const { store, services } = useRuntime();
  return {
    activeHabits: useSelector(selectActiveHabits),
    archivedHabits: useSelector(selectArchivedHabits),
    restoreHabit: useRestoreHabit(),
    move(habit, targetIndex) {
      services.haptics.playSelection();
      moveHabit(store, habit.id, targetIndex);
    },
  };
}
