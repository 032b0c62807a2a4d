import { useMemo } from "react";
import { derivePacingDay, PACING_FIELDS } from "../../store/pacing";
import { useDerivedState } from "../useDerivedState";

/** Returns the total, baseline and boom flag of `date`. `unsavedEntry` must be memoised. */
export function usePacingDay(date, unsavedEntry) {
  const query = useMemo(() => ({ date, unsavedEntry }), [date, unsavedEntry]);
  return useDerivedState(PACING_FIELDS, derivePacingDay, query);
}
