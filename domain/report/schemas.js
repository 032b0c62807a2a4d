import { z } from "zod";
import { dateField, optionalNameField } from "../fields";

/** Each section of the report, in page order, with the collection whose records it summarises. */
export const COLLECTION_BY_SECTION = {
  screeners: "screenerResults",
  habits: "habitLogs",
  sleep: "sleepEntries",
  exposures: "exposures",
  thoughts: "thoughtRecords",
  urges: "urgeSessions",
  meals: "mealEntries",
  medications: "doseLogs",
  pacing: "pacingEntries",
};

export const REPORT_SECTIONS = Object.keys(COLLECTION_BY_SECTION);

export const reportOptionsSchema = z.object({
  startDate: dateField,
  endDate: dateField,
  name: optionalNameField,
  sections: z.array(z.enum(REPORT_SECTIONS)).min(1).default(REPORT_SECTIONS),
  hasFreeText: z.boolean().default(false),
});
