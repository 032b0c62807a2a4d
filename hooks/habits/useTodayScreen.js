import { useState } from "react";
import { useSelector } from "../../context/RuntimeContext";
import { isScheduled } from "../../domain/habits/schedule";
import { selectActiveHabits } from "../../store/habits";
import { useToday } from "../useToday";

/** It reads no logs, so a tap on a tier does not render the list again. */
export function useTodayScreen() {
  const today = useToday();
  const habits = useSelector(selectActiveHabits);
  // The choice of a past day lasts until the date changes.
  const [selection, setSelection] = useState(null);
  const selectedDate = selection?.today === today ? selection.date : today;
  const scheduledHabits = habits.filter((habit) => isScheduled(habit, selectedDate));

  return {
    today,
    selectedDate,
    selectDate: (date) => setSelection({ date, today }),
    habits: [...scheduledHabits, ...habits.filter((habit) => !scheduledHabits.includes(habit))],
    scheduledCount: scheduledHabits.length,
  };
}
