import { useCallback } from "react";
import { useSelector } from "../../context/RuntimeContext";
import { getWakingDate } from "../../domain/meals/mealGaps";
import { deriveMealWeek, MEAL_WEEK_FIELDS } from "../../store/meals";
import { useDayList } from "../track/useDayList";
import { useDerivedState } from "../useDerivedState";
import { useRecords } from "../useRecords";

export function useMealDiary() {
  const timeZone = useSelector((state) => state.timeZone);
  const getDate = useCallback((entry) => getWakingDate(entry.at, timeZone), [timeZone]);
  return {
    timeZone,
    week: useDerivedState(MEAL_WEEK_FIELDS, deriveMealWeek),
    listProps: useDayList(useRecords("mealEntries"), getDate),
  };
}
