import { COLLECTIONS, DOCUMENTS } from "../../domain/dataModel";
import { mapValues } from "../../utils/collections";
import { listRecentDates } from "../../utils/dates";
import { getLocalDate, toEpochMs, toTimestamp } from "../../utils/times";
import { generateDiaryRecords } from "./diaryRecords";
import { generateHabitRecords } from "./habitRecords";
import { createRandom } from "./random";
import { generateRelapsePlan, generateTherapyRecords } from "./therapyRecords";

const SETTINGS = { onboarded: true, disclaimerAccepted: true, focusAreas: ["anxiety", "insomnia"] };

/**
 * Returns a valid dataset for store.replaceAll with `habitCount` habits and every diary filled for
 * the `dayCount` days before `nowMs`. The store adds the coin transactions that the records earn.
 */
export function generateDataset({ habitCount, dayCount, nowMs, timeZone, seed = 1 }) {
  const random = createRandom(seed);
  const today = getLocalDate(nowMs, { timeZone });
  // `wellness` (0 to 1) drives sleep, mood and habits together, so Insights has links to find.
  const days = listRecentDates(today, dayCount + 1)
    .slice(0, -1)
    .map((date, index) => ({
      date,
      index,
      progress: (index + 1) / dayCount,
      wellness: 0.3 * (index / dayCount) + 0.7 * random.next(),
      getTimestamp: (time) => toTimestamp(toEpochMs(date, time, timeZone)),
    }));
  const input = { random, days, today, timeZone, habitCount };
  const records =
    dayCount === 0
      ? {}
      : {
          ...generateHabitRecords(input),
          ...generateTherapyRecords(input),
          ...generateDiaryRecords(input),
        };

  return {
    collections: mapValues(records, (list, name) =>
      list.map((record) => COLLECTIONS[name].schema.parse({ id: random.createId(), ...record })),
    ),
    relapsePlan: DOCUMENTS.relapsePlan.schema.parse(
      dayCount === 0 ? null : generateRelapsePlan(days[0]),
    ),
    settings: DOCUMENTS.settings.schema.parse(SETTINGS),
  };
}
