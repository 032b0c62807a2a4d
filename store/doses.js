import {
  findDuplicateLog,
  inferScheduledDate,
  listOpenSlots,
  listSlotLogs,
} from "../domain/medications/doseSlots";
import { deductPill, restorePill } from "../domain/medications/stock";
import { joinTimestamp } from "../domain/track/dayTimes";
import { groupBy } from "../utils/collections";
import { addDays, listRecentDates } from "../utils/dates";
import { putRecord, removeRecord } from "./changes";
import { getRecordDate, listRecordsInRange, selectRecord, selectRecords } from "./records";
import { createLookbackRange, selectDayOptions } from "./track";

const WEEK_DAY_COUNT = 7;

export const DOSE_FIELDS = ["medications", "doseLogs", "settings", "timeZone", "today"];

// The user's day of a log is at most two dates from the calendar date of its slot.
function listLogsAround(state, date) {
  const range = { startDate: addDays(date, -2), endDate: addDays(date, 2) };
  return listRecordsInRange(state, "doseLogs", range);
}

export function deriveOpenSlots(state, nowMs) {
  return listOpenSlots({
    medications: selectRecords(state, "medications"),
    doseLogs: listLogsAround(state, state.today),
    today: state.today,
    nowMs,
    dayOptions: selectDayOptions(state),
  });
}

export function deriveLastTakenLog(state, medicationId) {
  return selectRecords(state, "doseLogs").findLast(
    (log) => log.medicationId === medicationId && log.taken,
  );
}

/** Returns `{ date, records }` for each of the last seven days, of one medication or of all. */
export function deriveDoseWeek(state, medicationId) {
  const range = createLookbackRange(state.today, WEEK_DAY_COUNT - 1);
  const logs = listRecordsInRange(state, "doseLogs", range).filter(
    (log) => medicationId === undefined || log.medicationId === medicationId,
  );
  const logsByDate = groupBy(logs, (log) => getRecordDate(state, "doseLogs", log));
  return listRecentDates(state.today, WEEK_DAY_COUNT).map((date) => ({
    date,
    records: logsByDate.get(date) ?? [],
  }));
}

/** Returns the taken log that saving `log` would repeat, if there is one. */
export function findRepeatedLog(state, log) {
  if (!log.taken) return undefined;
  const logs = listLogsAround(state, getRecordDate(state, "doseLogs", log));
  return findDuplicateLog(logs, log, selectDayOptions(state));
}

/**
 * Returns the unsaved `log` of a tap on `slot`, and the skipped `previousLog` that it replaces.
 * An as-needed dose has a null scheduledDate and scheduledTime.
 */
export function createSlotLog(store, slot, taken) {
  const state = store.getState();
  const { medicationId, scheduledDate, scheduledTime } = slot;
  const slotLogs = scheduledDate
    ? listSlotLogs(listLogsAround(state, scheduledDate), slot, selectDayOptions(state))
    : [];
  const previousLog = slotLogs.find((log) => !log.taken);
  const fields = { medicationId, scheduledDate, scheduledTime, taken, at: store.getTimestamp() };
  return { previousLog, log: { ...(previousLog ?? { id: store.createId() }), ...fields } };
}

/** Returns the unsaved log of the form `values`: a new one, or the edited `log`. */
export function createFormLog(store, { medicationId, log, values: { date, time, ...fields } }) {
  const dayOptions = selectDayOptions(store.getState());
  const previousTimestamp = log?.at ?? store.getTimestamp();
  const at = joinTimestamp({ date, time, previousTimestamp }, dayOptions);
  const { scheduledTime } = fields;
  const isSameSlot = log?.scheduledDate && log.at === at && log.scheduledTime === scheduledTime;
  const scheduledDate = isSameSlot
    ? log.scheduledDate
    : inferScheduledDate({ at, scheduledTime }, dayOptions);
  return { ...fields, id: log?.id ?? store.createId(), medicationId, at, scheduledDate };
}

/** Saves `log`. A pill is deducted when it becomes taken, and restored when it becomes skipped. */
export function saveDoseLog(store, log) {
  const state = store.getState();
  const medication = selectRecord(state, "medications", log.medicationId);
  // Undo in a toast can outlive the medication.
  if (!medication) return store.flush();
  const storedLog = selectRecord(state, "doseLogs", log.id);
  const wasPillDeducted = storedLog?.isPillDeducted ?? false;
  const isDeduction = log.taken && !storedLog?.taken && medication.pillsLeft > 0;
  const isPillDeducted = isDeduction || (log.taken && wasPillDeducted);

  const changes = [putRecord("doseLogs", { ...log, isPillDeducted })];
  if (isDeduction) {
    changes.push(putRecord("medications", deductPill(medication, store.getTimestamp())));
  } else if (wasPillDeducted && !log.taken) {
    changes.push(putRecord("medications", restorePill(medication, store.getNowMs())));
  }
  return store.commit(changes);
}

/** Deletes a log and its draft, and restores its pill if one was deducted. */
export function deleteDoseLog(store, logId) {
  const state = store.getState();
  const log = selectRecord(state, "doseLogs", logId);
  const changes = [removeRecord("doseLogs", logId), removeRecord("drafts", `doseLogs:${logId}`)];
  if (log?.isPillDeducted) {
    const medication = selectRecord(state, "medications", log.medicationId);
    changes.push(putRecord("medications", restorePill(medication, store.getNowMs())));
  }
  return store.commit(changes);
}
