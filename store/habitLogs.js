import { isTierUpgrade } from "../domain/habits/tiers";
import { selectHabitHistory } from "./habitHistories";
import { deleteRecord, saveRecord, selectRecord } from "./records";

export function selectHabitLog(state, habitId, date) {
  return selectHabitHistory(state, habitId).logByDate.get(date);
}

/** Creates or edits the log of `habitId` on `date` with `values` (tier, note). It can downgrade. */
export function saveHabitLog(store, { habitId, date, ...values }) {
  const state = store.getState();
  const log = selectHabitLog(state, habitId, date) ?? {
    id: store.createId(),
    habitId,
    date,
    coinValue: selectRecord(state, "habits", habitId).coinValue,
    createdAt: store.getTimestamp(),
  };
  return saveRecord(store, "habitLogs", { ...log, ...values });
}

/**
 * Handles a tier button: logs `tier` on `date` (today by default) unless that would not be an
 * upgrade, the date is in the future or the habit is gone. The state changes before this returns.
 * Returns `{ isChanged, previousLog, saving }`; `saving` resolves to whether the log is stored.
 */
export function logHabit(store, { habitId, tier, date }) {
  const today = store.refreshToday();
  const logDate = date ?? today;
  const state = store.getState();
  const previousLog = selectHabitLog(state, habitId, logDate);
  const isChanged =
    logDate <= today &&
    selectRecord(state, "habits", habitId) !== undefined &&
    isTierUpgrade(previousLog?.tier, tier);
  const saving = isChanged ? saveHabitLog(store, { habitId, date: logDate, tier }) : store.flush();
  return { isChanged, previousLog, saving };
}

/** Returns the log of `habitId` on `date` to the tier of `previousLog`, or removes it. */
export function undoHabitLog(store, { habitId, date, previousLog }) {
  const log = selectHabitLog(store.getState(), habitId, date);
  if (!log) return store.flush();
  if (!previousLog) return deleteRecord(store, "habitLogs", log.id);
  return saveHabitLog(store, { habitId, date, tier: previousLog.tier });
}
