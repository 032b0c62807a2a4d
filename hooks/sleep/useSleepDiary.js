import { useMemo } from "react";
import { deriveSleepSummary, SLEEP_SUMMARY_FIELDS } from "../../store/sleep";
import { useDerivedState } from "../useDerivedState";
import { useRecords } from "../useRecords";

/** Returns the summary figures and every entry, newest first. */
export function useSleepDiary() {
  const records = useRecords("sleepEntries");
  const entries = useMemo(() => [...records].reverse(), [records]);
  return { entries, ...useDerivedState(SLEEP_SUMMARY_FIELDS, deriveSleepSummary) };
}
