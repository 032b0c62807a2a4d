import { COLLECTION_BY_SECTION } from "../domain/report/schemas";
import { mapValues } from "../utils/collections";
import { listRecordsInRange } from "./records";

export const SECTION_COUNT_FIELDS = [
  ...Object.values(COLLECTION_BY_SECTION),
  "settings",
  "timeZone",
];

/** Returns the number of records in `period` for each section of the report. */
export function deriveSectionCounts(state, period) {
  return mapValues(COLLECTION_BY_SECTION, (name) => listRecordsInRange(state, name, period).length);
}
