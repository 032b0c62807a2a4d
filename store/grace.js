import { findActiveFreeze, getEarliestStartDate } from "../domain/grace/freezes";
import { addDays } from "../utils/dates";
import { deleteRecord, saveRecord, selectRecords } from "./records";

export function selectActiveFreeze(state) {
  return findActiveFreeze(selectRecords(state, "graceFreezes"));
}

/** Starts a freeze on `startDate` (today by default), or later where that would overlap another. */
export function startFreeze(store, { reason, startDate = store.refreshToday() }) {
  const freezes = selectRecords(store.getState(), "graceFreezes");
  if (findActiveFreeze(freezes)) return store.flush();
  const earliestDate = getEarliestStartDate(freezes) ?? startDate;
  return saveRecord(store, "graceFreezes", {
    id: store.createId(),
    reason,
    startDate: startDate < earliestDate ? earliestDate : startDate,
  });
}

/** Ends the active freeze yesterday. A freeze that is ended on its first day is removed. */
export function endFreeze(store) {
  const endDate = addDays(store.refreshToday(), -1);
  const freeze = selectActiveFreeze(store.getState());
  if (!freeze) return store.flush();
  if (endDate < freeze.startDate) return deleteRecord(store, "graceFreezes", freeze.id);
  return saveRecord(store, "graceFreezes", { ...freeze, endDate });
}
