import { groupNewestDays } from "../../../domain/track/dayGroups";
import { joinTimestamp } from "../../../domain/track/dayTimes";

test("joinTimestamp puts a time before dayStartTime on the next calendar date", () => {
  const fields = {
    date: "2027-01-10",
    time: "01:30",
    previousTimestamp: "2027-01-11T09:00:00.000Z",
  };

  expect(joinTimestamp(fields, { timeZone: "UTC", dayStartTime: "04:00" })).toBe(
    "2027-01-11T01:30:00.000Z",
  );
});

test("joinTimestamp keeps the second occurrence of an unchanged repeated hour", () => {
  const fields = {
    date: "2026-10-25",
    time: "01:30",
    previousTimestamp: "2026-10-25T01:30:00.000Z",
  };

  expect(joinTimestamp(fields, { timeZone: "Europe/London", dayStartTime: "00:00" })).toBe(
    "2026-10-25T01:30:00.000Z",
  );
});

test("groupNewestDays returns dayCount whole days, newest first", () => {
  const records = ["01 a", "02 a", "02 b", "03 a"];

  const days = groupNewestDays(records, { dayCount: 2, getDate: (record) => record.slice(0, 2) });

  expect(days.map((day) => day.records)).toEqual([["03 a"], ["02 a", "02 b"]]);
});
