import { getScoreInput, selectActiveHabits } from "../../store/habits";
import { useDerivedState } from "../useDerivedState";

function listScoreInputs(state) {
  return selectActiveHabits(state).map((habit) => getScoreInput(state, habit));
}

/** Returns `{ habit, tierByDate, freezes, today }` for every active habit. */
export function useActiveScoreInputs() {
  return useDerivedState(["habits", "habitHistories", "graceFreezes", "today"], listScoreInputs);
}
