import { LOW_STOCK_DELAY_MS } from "../domain/medications/stock";
import { selectRecords } from "../store/records";
import { toEpochMs } from "../utils/times";
import { createDailyTrigger, createDateTrigger } from "./triggers";

const REFILL_TIME = "09:00";

// Reminders name no medication, so medications with the same value share one.
function listDistinctValues(state, field) {
  const values = selectRecords(state, "medications")
    .filter((medication) => !medication.isStopped)
    .flatMap((medication) => medication[field] ?? []);
  return [...new Set(values)].sort();
}

function createMedicationReminder({ t, id, textKey, trigger }) {
  return {
    id,
    channelId: "medications",
    title: t(`notifications:${textKey}.title`),
    body: t(`notifications:${textKey}.body`),
    data: { path: "/track?diary=medications" },
    trigger,
  };
}

export function listDoseReminders({ state, t }) {
  return listDistinctValues(state, "times").map((time) =>
    createMedicationReminder({
      t,
      id: `dose:${time}`,
      textKey: "dose",
      trigger: createDailyTrigger(time),
    }),
  );
}

export function listRefillReminders({ state, t }) {
  const lowStockTimesMs = listDistinctValues(state, "lowStockAt").map(
    (timestamp) => Date.parse(timestamp) + LOW_STOCK_DELAY_MS,
  );
  const refillTimesMs = listDistinctValues(state, "refillDate").map((date) =>
    toEpochMs(date, REFILL_TIME, state.timeZone),
  );
  return [...lowStockTimesMs, ...refillTimesMs].map((epochMs) =>
    createMedicationReminder({
      t,
      id: `refill:${epochMs}`,
      textKey: "refill",
      trigger: createDateTrigger(epochMs),
    }),
  );
}
