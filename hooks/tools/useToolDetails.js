import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { useSelector } from "../../context/RuntimeContext";
import { getRecordDate, selectRecords } from "../../store/records";
import { countDaysBetween } from "../../utils/dates";
import { useRecords } from "../useRecords";
import { useToday } from "../useToday";

const KEY_BY_DAYS_AGO = ["lastToday", "lastYesterday"];

function selectLastThoughtDate(state) {
  const record = selectRecords(state, "thoughtRecords").at(-1);
  return record && getRecordDate(state, "thoughtRecords", record);
}

/** Returns, by tool id, the tile captions that depend on the user's records. */
export function useToolDetails() {
  const { t } = useTranslation("tools");
  const { formatDate } = useFormatters();
  const today = useToday();
  const lastThoughtDate = useSelector(selectLastThoughtDate);
  const ladderItems = useRecords("ladderItems");
  const detailById = {};

  if (lastThoughtDate) {
    const key = KEY_BY_DAYS_AGO[countDaysBetween(lastThoughtDate, today)] ?? "lastOnDate";
    detailById.thoughts = t(key, { date: formatDate(lastThoughtDate, "short") });
  }
  if (ladderItems.length > 0) {
    const doneCount = ladderItems.filter((item) => item.done).length;
    detailById.exposures = t("exposures:ladder.progress", { doneCount, count: ladderItems.length });
  }
  return detailById;
}
