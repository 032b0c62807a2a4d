import { deleteRecord, listRecordsInRange, saveRecord } from "./records";

export function selectTodayCheckIn(state) {
  const { today } = state;
  return listRecordsInRange(state, "checkIns", { startDate: today, endDate: today }).at(-1);
}

/** Sets today's `mood`. Selecting the mood that is already set removes the check-in. */
export function toggleTodayMood(store, mood) {
  const date = store.refreshToday();
  const checkIn = selectTodayCheckIn(store.getState());
  if (checkIn?.mood === mood) return deleteRecord(store, "checkIns", checkIn.id);
  return saveRecord(store, "checkIns", { id: checkIn?.id ?? store.createId(), date, mood });
}
