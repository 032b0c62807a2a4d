import { derivePacingChartDays, PACING_FIELDS } from "../../store/pacing";
import { useDayList } from "../track/useDayList";
import { useDerivedState } from "../useDerivedState";
import { useRecords } from "../useRecords";

const getEntryDate = (entry) => entry.date;

export function usePacingDiary() {
  return {
    chartDays: useDerivedState(PACING_FIELDS, derivePacingChartDays),
    listProps: useDayList(useRecords("pacingEntries"), getEntryDate),
  };
}
