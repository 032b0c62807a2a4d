import { applyPillCount } from "../domain/medications/stock";
import { saveRecord, selectRecord } from "./records";

/** Saves the form `values` as a new medication, or over the one with `medicationId`. */
export function saveMedication(store, { medicationId, values }) {
  const { pillsLeft, initialPillsLeft, times, ...fields } = values;
  const medication = {
    ...(selectRecord(store.getState(), "medications", medicationId) ?? { id: store.createId() }),
    ...fields,
    times: [...times].sort(),
  };
  const isCountChanged = pillsLeft !== initialPillsLeft;
  return saveRecord(
    store,
    "medications",
    isCountChanged ? applyPillCount(medication, pillsLeft, store.getTimestamp()) : medication,
  );
}

export function refillMedication(store, medicationId, { pillCount, refillDate }) {
  const medication = selectRecord(store.getState(), "medications", medicationId);
  const pillsLeft = (medication.pillsLeft ?? 0) + pillCount;
  return saveRecord(store, "medications", {
    ...applyPillCount(medication, pillsLeft, store.getTimestamp()),
    refillDate,
  });
}

export function setMedicationStopped(store, medicationId, isStopped) {
  const medication = selectRecord(store.getState(), "medications", medicationId);
  return saveRecord(store, "medications", { ...medication, isStopped });
}
