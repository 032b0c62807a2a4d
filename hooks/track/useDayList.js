import { useMemo, useState } from "react";
import { groupNewestDays } from "../../domain/track/dayGroups";

const PAGE_DAY_COUNT = 30;

/**
 * Returns the FlatList props for `records` grouped by the stable `getDate(record)`, newest day
 * first. Older days are grouped only when the user scrolls to them.
 */
export function useDayList(records, getDate) {
  const [dayCount, setDayCount] = useState(PAGE_DAY_COUNT);
  const days = useMemo(
    () => groupNewestDays(records, { dayCount, getDate }),
    [records, dayCount, getDate],
  );
  return {
    data: days,
    initialNumToRender: 3,
    onEndReached: () => setDayCount(days.length + PAGE_DAY_COUNT),
  };
}
