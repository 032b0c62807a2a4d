import { useCallback } from "react";
import { getLocalDate } from "../../utils/times";
import { useDayList } from "../track/useDayList";
import { useDayOptions } from "../track/useDayOptions";

/** useDayList for dose `logs`, grouped by the user's day. */
export function useDoseDayList(logs) {
  const dayOptions = useDayOptions();
  const getDate = useCallback((log) => getLocalDate(Date.parse(log.at), dayOptions), [dayOptions]);
  return useDayList(logs, getDate);
}
