import { listDates } from "../../utils/dates";
import { TODAY } from "./clock";

/** By default: last night, 480 minutes in bed and 420 asleep (87.5%). */
export function createSleepEntryFixture({ nightOf = "2027-01-10", ...overrides } = {}) {
  const { lightsOut = "23:00", outOfBed = "07:00" } = overrides;
  return {
    id: `sleep-${nightOf}`,
    nightOf,
    bedTime: lightsOut,
    lightsOut,
    latencyMin: 30,
    awakenings: 1,
    wasoMin: 30,
    finalWake: outOfBed,
    outOfBed,
    quality: 3,
    timeZone: "UTC",
    ...overrides,
  };
}

/** Returns one entry for each night from `startDate` to `endDate`. */
export function createSleepEntryFixtures({ startDate, endDate = "2027-01-10", ...overrides }) {
  return listDates(startDate, endDate).map((nightOf) =>
    createSleepEntryFixture({ nightOf, ...overrides }),
  );
}

export function createMealEntryFixture(at, overrides) {
  return { id: at, at, kind: "meal", satietyBefore: 2, satietyAfter: 7, mood: 4, ...overrides };
}

export function createPacingEntryFixture(date, minutes, overrides) {
  const ratings = { effort: 4, fatigueAfter: 5, pain: 2 };
  return { id: `${date}-${minutes}`, date, activity: "Walking", minutes, ...ratings, ...overrides };
}

export function createMedicationFixture(overrides) {
  return { id: "sertraline", name: "Sertraline", dose: "50 mg", times: ["08:00"], ...overrides };
}

export function createDoseLogFixture(overrides) {
  return {
    id: "dose",
    medicationId: "sertraline",
    at: `${TODAY}T08:05:00.000Z`,
    taken: true,
    scheduledTime: "08:00",
    ...overrides,
  };
}
