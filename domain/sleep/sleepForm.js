// In the form, a null bedTime follows lightsOut and a null finalWake follows outOfBed.
import { timeField } from "../fields";
import { countClockMinutes, getClockOffset } from "../track/dayTimes";
import { sleepEntrySchema } from "./schemas";
import { computeSleepMetrics, getNightEpochMs } from "./sleepMetrics";

const FIRST_ENTRY_VALUES = {
  lightsOut: "23:00",
  outOfBed: "07:00",
  latencyMin: 15,
  awakenings: 0,
  wasoMin: 0,
  quality: 3,
};

const sleepFieldsSchema = sleepEntrySchema
  .omit({ id: true, timeZone: true, createdAt: true })
  .extend({ bedTime: timeField.nullable(), finalWake: timeField.nullable() });

export function createNewSleepValues(nightOf, lastEntry = FIRST_ENTRY_VALUES) {
  return sleepFieldsSchema.parse({ ...lastEntry, nightOf, bedTime: null, finalWake: null });
}

export function toSleepFormValues(entry) {
  return sleepFieldsSchema.parse({
    ...entry,
    bedTime: entry.bedTime === entry.lightsOut ? null : entry.bedTime,
    finalWake: entry.finalWake === entry.outOfBed ? null : entry.finalWake,
  });
}

export function toSleepEntryFields(values, timeZone) {
  return {
    ...values,
    bedTime: values.bedTime ?? values.lightsOut,
    finalWake: values.finalWake ?? values.outOfBed,
    timeZone,
  };
}

/** Returns `[fieldName, errorName]` for each rule that `entry` breaks. */
function listSleepErrors(entry, { hasOtherEntry, nowMs }) {
  const { nightOf, bedTime, lightsOut, latencyMin, finalWake, outOfBed } = entry;
  const { timeInBedMin, totalSleepMin } = computeSleepMetrics(entry);
  const errors = [];
  if (hasOtherEntry(nightOf)) errors.push(["nightOf", "duplicateNight"]);
  if (getNightEpochMs(entry, lightsOut) > nowMs) errors.push(["nightOf", "futureNight"]);
  if (getClockOffset(bedTime, lightsOut) < 0) errors.push(["bedTime", "bedAfterLightsOut"]);
  if (countClockMinutes(lightsOut, finalWake) > countClockMinutes(lightsOut, outOfBed)) {
    errors.push(["finalWake", "wakeOutsideNight"]);
  }
  if (timeInBedMin <= 0) errors.push(["outOfBed", "noTimeInBed"]);
  else if (latencyMin > timeInBedMin) errors.push(["latencyMin", "longerThanNight"]);
  else if (totalSleepMin < 0) errors.push(["wasoMin", "longerThanNight"]);
  return errors;
}

/** `hasOtherEntry(nightOf)` returns whether an entry other than the edited one has that night. */
export function createSleepFormSchema({ timeZone, hasOtherEntry, getNowMs }) {
  return sleepFieldsSchema.superRefine((values, context) => {
    const entry = toSleepEntryFields(values, timeZone);
    const errors = listSleepErrors(entry, { hasOtherEntry, nowMs: getNowMs() });
    for (const [fieldName, errorName] of errors) {
      const params = { messageKey: `sleep:errors.${errorName}` };
      context.addIssue({ code: "custom", path: [fieldName], params });
    }
  });
}

/** Returns the metrics of unsaved `values`, or null while they describe no possible night. */
export function computeSleepPreview(values, timeZone) {
  if (values.latencyMin === null || values.wasoMin === null) return null;
  const metrics = computeSleepMetrics({ ...values, timeZone });
  return metrics.timeInBedMin > 0 && metrics.totalSleepMin >= 0 ? metrics : null;
}
