import { deriveSleepSummary, SLEEP_SUMMARY_FIELDS } from "../../store/sleep";
import { useNewestFirst } from "../tools/useNewestFirst";
import { useDerivedState } from "../useDerivedState";

/** Returns the summary figures and every entry, newest first. */
export function useSleepDiary() {
  const entries = useNewestFirst("sleepEntries");
  return { entries, ...useDerivedState(SLEEP_SUMMARY_FIELDS, deriveSleepSummary) };
}
