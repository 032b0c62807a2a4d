import { listPromptRotation } from "../domain/reflections/promptRotation";
import { listRecordsInRange, saveRecord, selectRecords } from "./records";

/** The state fields that the derive functions of this module read. */
export const REFLECTION_FIELDS = ["reflections", "customPrompts", "settings", "today"];

/** Returns each distinct prompt, starting with today's. */
export function derivePrompts(state) {
  const rotation = listPromptRotation({
    date: state.today,
    focusAreas: state.settings.focusAreas,
    customPrompts: selectRecords(state, "customPrompts"),
  });
  return [...new Set(rotation)];
}

/** Returns today's newest reflection, if there is one. */
export function deriveTodayReflection(state) {
  const { today } = state;
  return listRecordsInRange(state, "reflections", { startDate: today, endDate: today }).at(-1);
}

export function addReflection(store, values) {
  return saveRecord(store, "reflections", {
    id: store.createId(),
    date: store.refreshToday(),
    createdAt: store.getTimestamp(),
    ...values,
  });
}
