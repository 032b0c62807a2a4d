import { listPacingDays } from "../../../domain/pacing/baseline";
import { TODAY } from "../../support/clock";
import { createPacingEntryFixture } from "../../support/diaryFixtures";

function getToday(datesAndMinutes, freezes = []) {
  const entries = datesAndMinutes.map(([date, minutes]) => createPacingEntryFixture(date, minutes));
  return listPacingDays({ entries, freezes, dates: [TODAY] })[0];
}

test.each([
  [60, false],
  [61, true],
])("%i minutes against a baseline of 50 gives isBoom %s", (minutes, expectedIsBoom) => {
  const day = getToday([
    ["2027-01-10", 50],
    [TODAY, minutes],
  ]);

  expect(day.isBoom).toBe(expectedIsBoom);
});

test("without a baseline there is no boom", () => {
  expect(getToday([[TODAY, 600]])).toMatchObject({ baselineMinutes: null, isBoom: false });
});

test("the baseline is the mean of daily totals on days that have entries", () => {
  const day = getToday([
    ["2027-01-04", 20],
    ["2027-01-10", 30],
    ["2027-01-10", 50],
  ]);

  expect(day.baselineMinutes).toBe(50);
});

test("an entry 8 days back is not in the baseline", () => {
  expect(getToday([["2027-01-03", 20]]).baselineMinutes).toBeNull();
});

test("a frozen day is not in the baseline", () => {
  const freezes = [{ startDate: "2027-01-10", endDate: "2027-01-10" }];

  expect(
    getToday(
      [
        ["2027-01-09", 60],
        ["2027-01-10", 5],
      ],
      freezes,
    ).baselineMinutes,
  ).toBe(60);
});

test("a frozen day is never a boom", () => {
  expect(
    getToday(
      [
        ["2027-01-10", 10],
        [TODAY, 90],
      ],
      [{ startDate: TODAY }],
    ).isBoom,
  ).toBe(false);
});

test("a day without entries has null minutes", () => {
  expect(getToday([["2027-01-10", 10]]).minutes).toBeNull();
});
