import { findActiveFreeze, getEarliestStartDate, isFrozen } from "../domain/grace/freezes";
import { addDays } from "../utils/dates";
import { deleteRecord, getRecordDate, saveRecord, selectRecords } from "./records";

export function selectActiveFreeze(state) {
  return findActiveFreeze(selectRecords(state, "graceFreezes"));
}

/** Returns the `records` of the collection `name` that count towards an average. */
export function omitFrozenRecords(state, name, records) {
  const freezes = selectRecords(state, "graceFreezes");
  return records.filter((record) => !isFrozen(freezes, getRecordDate(state, name, record)));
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
