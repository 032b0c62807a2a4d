import { addDays, MS_PER_MINUTE } from "../../utils/dates";
import { toEpochMs } from "../../utils/times";

const NOON = "12:00";

/** Returns the elapsed minutes in bed and asleep, and the sleep efficiency, of one diary entry. */
export function computeSleepMetrics({
  nightOf,
  lightsOut,
  outOfBed,
  latencyMin,
  wasoMin,
  timeZone,
}) {
  const lightsOutDate = lightsOut < NOON ? addDays(nightOf, 1) : nightOf;
  const outOfBedDate = outOfBed < lightsOut ? addDays(lightsOutDate, 1) : lightsOutDate;
  const timeInBedMs =
    toEpochMs(outOfBedDate, outOfBed, timeZone) - toEpochMs(lightsOutDate, lightsOut, timeZone);
  const timeInBedMin = timeInBedMs / MS_PER_MINUTE;
  const totalSleepMin = timeInBedMin - latencyMin - wasoMin;
  const efficiencyPercent = timeInBedMin > 0 ? (totalSleepMin * 100) / timeInBedMin : 0;
  return { timeInBedMin, totalSleepMin, efficiencyPercent };
}
