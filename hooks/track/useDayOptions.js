import { useShallow } from "zustand/react/shallow";
import { useSelector } from "../../context/RuntimeContext";
import { selectDayOptions } from "../../store/track";

export function useDayOptions() {
  return useSelector(useShallow(selectDayOptions));
}
