import { useState } from "react";
import { getScreenerDraftKey } from "../../store/screeners";
import { useRecord } from "../useRecords";
import { useScreenerHistory } from "./useScreenerHistory";

/** The warning is decided once, on opening. A screener that is already under way gets none. */
export function useRetakeWarning(type) {
  const { isRetakeEarly, lastDate, nextDate } = useScreenerHistory(type);
  const draft = useRecord("drafts", getScreenerDraftKey(type));
  const [isVisible, setIsVisible] = useState(isRetakeEarly && draft === undefined);
  return { isVisible, lastDate, nextDate, dismiss: () => setIsVisible(false) };
}
