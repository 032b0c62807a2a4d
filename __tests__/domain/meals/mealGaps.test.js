import { listMealGaps } from "../../../domain/meals/mealGaps";
import { createMealEntryFixture } from "../../support/diaryFixtures";

function listGaps(utcDateTimes, timeZone = "UTC") {
  const entries = utcDateTimes.map((id) => createMealEntryFixture(`${id}:00.000Z`, { id }));
  return listMealGaps(entries, timeZone).map(({ entry, gapMinutes }) => [entry.id, gapMinutes]);
}

test("a gap of 3:59 is not flagged", () => {
  expect(listGaps(["2027-01-11T08:00", "2027-01-11T11:59"])).toEqual([]);
});

test("a gap of 4:00 is flagged at the later entry", () => {
  expect(listGaps(["2027-01-11T08:00", "2027-01-11T12:00"])).toEqual([["2027-01-11T12:00", 240]]);
});

test("meals at 23:30, 00:30 and 08:00 raise no flag", () => {
  expect(listGaps(["2027-01-10T23:30", "2027-01-11T00:30", "2027-01-11T08:00"])).toEqual([]);
});

test("a gap across midnight within one waking day is flagged", () => {
  expect(listGaps(["2027-01-10T19:00", "2027-01-11T01:00"])).toEqual([["2027-01-11T01:00", 360]]);
});

test("a meal entered out of order closes the gap that it falls in", () => {
  expect(listGaps(["2027-01-11T08:00", "2027-01-11T13:00", "2027-01-11T10:30"])).toEqual([]);
});

test("the waking day begins at 04:00 in timeZone", () => {
  expect(listGaps(["2027-01-11T05:00", "2027-01-11T13:00"], "America/New_York")).toEqual([]);
});
