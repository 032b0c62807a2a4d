import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { splitTimestamp } from "../../domain/track/dayTimes";
import { deriveLastTakenLog } from "../../store/doses";
import { useDayOptions } from "../track/useDayOptions";
import { useDerivedState } from "../useDerivedState";

/** Returns when the medication was last taken, or null if it never was. */
export function useLastTakenText(medicationId) {
  const { t } = useTranslation("medications");
  const { formatRelativeDate, formatTime } = useFormatters();
  const dayOptions = useDayOptions();
  const log = useDerivedState(["doseLogs"], deriveLastTakenLog, medicationId);
  if (!log) return null;
  const { date, time } = splitTimestamp(log.at, dayOptions);
  return t("dose.lastTaken", { date: formatRelativeDate(date), time: formatTime(time) });
}
