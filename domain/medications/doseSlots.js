// A slot is one scheduled dose: `{ medicationId, scheduledDate, scheduledTime }`.
import { sortByField } from "../../utils/collections";
import { addDays, MS_PER_MINUTE } from "../../utils/dates";
import { getLocalDate } from "../../utils/times";
import { getCalendarDate, getClockOffset, toDayEpochMs } from "../track/dayTimes";

// A slot of the previous day stays open for this long after its time.
const LATE_DOSE_PERIOD_MS = 6 * 60 * MS_PER_MINUTE;
// A dose that is logged less than this before a slot of the next day answers that slot.
const EARLY_DOSE_PERIOD_MS = 2 * 60 * MS_PER_MINUTE;
// Two unscheduled doses that are closer than this may be one dose logged twice.
const DUPLICATE_PERIOD_MS = 30 * MS_PER_MINUTE;

/** Returns the scheduledDate of the slot that a dose for `scheduledTime`, logged `at`, answers. */
export function inferScheduledDate({ at, scheduledTime: time }, dayOptions) {
  if (time === null) return null;
  const loggedMs = Date.parse(at);
  const date = getLocalDate(loggedMs, dayOptions);
  const previousDose = { date: addDays(date, -1), time };
  const nextDose = { date: addDays(date, 1), time };
  const isLate = loggedMs - toDayEpochMs(previousDose, dayOptions) < LATE_DOSE_PERIOD_MS;
  if (isLate) return getCalendarDate(previousDose, dayOptions);
  const isEarly = toDayEpochMs(nextDose, dayOptions) - loggedMs < EARLY_DOSE_PERIOD_MS;
  return getCalendarDate(isEarly ? nextDose : { date, time }, dayOptions);
}

export function listSlotLogs(doseLogs, slot, dayOptions) {
  return doseLogs.filter(
    (log) =>
      log.medicationId === slot.medicationId &&
      log.scheduledTime === slot.scheduledTime &&
      (log.scheduledDate ?? inferScheduledDate(log, dayOptions)) === slot.scheduledDate,
  );
}

/** Returns the newest other taken log that `dose` would repeat, if there is one. */
export function findDuplicateLog(doseLogs, dose, dayOptions) {
  const isNear = (log) =>
    log.medicationId === dose.medicationId &&
    Math.abs(Date.parse(log.at) - Date.parse(dose.at)) < DUPLICATE_PERIOD_MS;
  const candidates =
    dose.scheduledTime === null
      ? doseLogs.filter(isNear)
      : listSlotLogs(doseLogs, dose, dayOptions);
  return candidates.findLast((log) => log.taken && log.id !== dose.id);
}

/**
 * Returns the slots of `today` and the still open slots of the previous day, in time order.
 * Each also has its `medication`, its user's-day `date` and the `logs` that answer it.
 */
export function listOpenSlots({ medications, doseLogs, today, nowMs, dayOptions }) {
  function createSlot(medication, dayTime) {
    const slot = {
      medicationId: medication.id,
      scheduledDate: getCalendarDate(dayTime, dayOptions),
      scheduledTime: dayTime.time,
    };
    return {
      ...slot,
      id: Object.values(slot).join("/"),
      medication,
      date: dayTime.date,
      dueMs: toDayEpochMs(dayTime, dayOptions),
      logs: listSlotLogs(doseLogs, slot, dayOptions),
    };
  }

  const slots = medications
    .filter((medication) => !medication.isStopped)
    .flatMap((medication) =>
      [...new Set(medication.times)].flatMap((time) =>
        [addDays(today, -1), today].map((date) => createSlot(medication, { date, time })),
      ),
    )
    .filter(({ date, dueMs }) => date === today || nowMs - dueMs < LATE_DOSE_PERIOD_MS);
  return sortByField(slots, "dueMs");
}

/** Returns the one of `times` that is nearest to `referenceTime`, or null for no times. */
export function findNearestTime(times, referenceTime) {
  const candidates = times.map((time) => ({
    time,
    distance: Math.abs(getClockOffset(referenceTime, time)),
  }));
  return sortByField(candidates, "distance")[0]?.time ?? null;
}
