import { isEarlyRetake } from "../../domain/screeners/retake";
import { deriveScreenerHistory } from "../../store/screeners";
import { useDerivedState } from "../useDerivedState";
import { useToday } from "../useToday";

const STATE_FIELDS = ["screenerResults", "settings", "timeZone"];

/** Returns deriveScreenerHistory for `type`, plus `isRetakeEarly`. */
export function useScreenerHistory(type) {
  const history = useDerivedState(STATE_FIELDS, deriveScreenerHistory, type);
  const today = useToday();
  const isRetakeEarly = history.lastDate !== undefined && isEarlyRetake(history.lastDate, today);
  return { ...history, isRetakeEarly };
}
