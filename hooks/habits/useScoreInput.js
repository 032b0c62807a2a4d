import { useMemo } from "react";
import { useSelector } from "../../context/RuntimeContext";
import { selectHabitHistory } from "../../store/habitHistories";
import { useRecords } from "../useRecords";
import { useToday } from "../useToday";

/** Returns `{ habit, tierByDate, logByDate, freezes, today }`, renewed when this habit's logs change. */
export function useScoreInput(habit) {
  const history = useSelector((state) => selectHabitHistory(state, habit.id));
  const freezes = useRecords("graceFreezes");
  const today = useToday();
  return useMemo(() => ({ habit, ...history, freezes, today }), [habit, history, freezes, today]);
}
