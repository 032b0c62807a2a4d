import {
  computeSleepWindow,
  listCountedEntries,
  listRecentNights,
} from "../../../domain/sleep/sleepWindow";
import { TODAY } from "../../support/clock";
import { createSleepEntryFixture, createSleepEntryFixtures } from "../../support/diaryFixtures";

const createWeek = (fields) => createSleepEntryFixtures({ startDate: "2027-01-04", ...fields });

function listCountedDates(entries, freezes = []) {
  const nights = listRecentNights({ entries, freezes, today: TODAY, nightCount: 14 });
  return listCountedEntries(nights).map((entry) => entry.nightOf);
}

test("6 entries give no window", () => {
  expect(computeSleepWindow(createWeek().slice(1), null)).toBeNull();
});

test("7 entries give a window of their average sleep that ends at their outOfBed", () => {
  expect(computeSleepWindow(createWeek(), null)).toMatchObject({
    bedTime: "00:00",
    wakeTime: "07:00",
    lengthMin: 420,
  });
});

// 20:00 to 12:40 is 1,000 minutes in bed, so each minute awake is 0.1%.
test.each([
  [84.9, 151, 834],
  [85, 150, 850],
  [89.9, 101, 899],
  [90, 100, 915],
])("efficiency %d%% (%i minutes awake) gives lengthMin %i", (_, wasoMin, expectedLengthMin) => {
  const entries = createWeek({ lightsOut: "20:00", outOfBed: "12:40", latencyMin: 0, wasoMin });

  expect(computeSleepWindow(entries, null).lengthMin).toBe(expectedLengthMin);
});

test("the 5-hour minimum applies after 15 minutes are subtracted from 310", () => {
  expect(computeSleepWindow(createWeek({ wasoMin: 140 }), null)).toMatchObject({
    averageSleepMin: 310,
    lengthMin: 300,
    isRaisedToMinimum: true,
  });
});

test("the window ends at chosenWakeTime", () => {
  expect(computeSleepWindow(createWeek(), "06:30")).toMatchObject({
    bedTime: "23:30",
    wakeTime: "06:30",
  });
});

test("the median of wake times on both sides of midnight is near midnight", () => {
  const entries = [
    ...createWeek({ endDate: "2027-01-06", lightsOut: "16:00", outOfBed: "23:50" }),
    ...createWeek({ endDate: "2027-01-06", lightsOut: "16:00", outOfBed: "00:10" }),
    createSleepEntryFixture({ lightsOut: "16:00", outOfBed: "00:00" }),
  ];

  expect(computeSleepWindow(entries, null).wakeTime).toBe("00:00");
});

test("the 14th night back counts and the 15th does not", () => {
  const entries = createSleepEntryFixtures({ startDate: "2026-12-27", endDate: "2026-12-28" });

  expect(listCountedDates(entries)).toEqual(["2026-12-28"]);
});

test("frozen nights do not count", () => {
  const freezes = [{ startDate: "2027-01-05", endDate: "2027-01-09" }];

  expect(listCountedDates(createWeek(), freezes)).toEqual(["2027-01-04", "2027-01-10"]);
});
