import { addMonths, getWeekday, listMonthDates } from "../../utils/dates";
import { getLocalDate, getLocalTime, toEpochMs, toTimestamp } from "../../utils/times";

const BERLIN = "Europe/Berlin";

describe("getLocalDate in Berlin", () => {
  test.each([
    ["2027-03-27T22:59:00Z", "00:00", "2027-03-27"],
    ["2027-03-27T23:00:00Z", "00:00", "2027-03-28"],
    ["2027-03-28T21:59:00Z", "00:00", "2027-03-28"],
    ["2027-03-28T22:00:00Z", "00:00", "2027-03-29"],
    ["2027-03-28T01:59:00Z", "04:00", "2027-03-27"],
    ["2027-03-28T02:00:00Z", "04:00", "2027-03-28"],
    ["2027-10-30T22:00:00Z", "00:00", "2027-10-31"],
    ["2027-10-31T22:59:00Z", "00:00", "2027-10-31"],
    ["2027-10-31T23:00:00Z", "00:00", "2027-11-01"],
    ["2027-10-31T02:59:00Z", "04:00", "2027-10-30"],
    ["2027-10-31T03:00:00Z", "04:00", "2027-10-31"],
  ])("%s with dayStartTime %s is %s", (timestamp, dayStartTime, expectedDate) => {
    expect(getLocalDate(Date.parse(timestamp), { timeZone: BERLIN, dayStartTime })).toBe(
      expectedDate,
    );
  });
});

test("getLocalTime handles an offset that is not a whole hour", () => {
  expect(getLocalTime(Date.parse("2027-01-11T18:20:30Z"), "Asia/Kathmandu")).toBe("00:05");
});

describe("toEpochMs in Berlin", () => {
  test.each([
    ["a winter time", "2027-01-11", "09:00", "2027-01-11T08:00:00.000Z"],
    ["a time after the spring change", "2027-03-28", "07:00", "2027-03-28T05:00:00.000Z"],
    ["a skipped time, moved forward", "2027-03-28", "02:30", "2027-03-28T01:30:00.000Z"],
    ["a repeated time, at its first occurrence", "2027-10-31", "02:30", "2027-10-31T00:30:00.000Z"],
    ["a time after the autumn change", "2027-10-31", "03:00", "2027-10-31T02:00:00.000Z"],
  ])("converts %s", (_description, date, time, expectedTimestamp) => {
    expect(toTimestamp(toEpochMs(date, time, BERLIN))).toBe(expectedTimestamp);
  });
});

test("getWeekday returns 0 for a Sunday", () => {
  expect(getWeekday("2027-01-10")).toBe(0);
});

test("addMonths crosses a year boundary", () => {
  expect(addMonths("2027-01", -1)).toBe("2026-12");
});

test("listMonthDates ends on the leap day", () => {
  expect(listMonthDates("2028-02").at(-1)).toBe("2028-02-29");
});
