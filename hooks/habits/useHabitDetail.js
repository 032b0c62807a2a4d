import { useState } from "react";
import { deriveHabitDetail, HABIT_DETAIL_FIELDS } from "../../store/habitDetail";
import { useDerivedState } from "../useDerivedState";

export function useHabitDetail(habit) {
  const detail = useDerivedState(HABIT_DETAIL_FIELDS, deriveHabitDetail, habit);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const [editedDate, setEditedDate] = useState(null);
  return { detail, isCalendarOpen, setIsCalendarOpen, editedDate, setEditedDate };
}
