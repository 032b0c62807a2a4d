import { getPeakSuds, listSudsPoints } from "../../../domain/exposures/exposureMetrics";
import { sortLadderItems } from "../../../domain/exposures/ladder";
import {
  addSudsReading,
  createExposureTimer,
  getNextRatingMinute,
  isExposureStale,
} from "../../../domain/exposures/session";
import { createExposureFixture } from "../../support/therapyFixtures";

const getEpochMs = (time) => Date.parse(`2027-01-11T${time}Z`);

test("sortLadderItems sorts by anticipatedSuds, then by order", () => {
  const items = [
    { id: "hard", anticipatedSuds: 80, order: 0 },
    { id: "second", anticipatedSuds: 30, order: 2 },
    { id: "first", anticipatedSuds: 30, order: 1 },
  ];
  expect(sortLadderItems(items).map(({ id }) => id)).toEqual(["first", "second", "hard"]);
});

test.each([
  ["before", { sudsBefore: 95 }],
  ["during", { sudsReadings: [{ minute: 5, suds: 95 }] }],
  ["after", { sudsAfter: 95 }],
])("getPeakSuds finds a peak %s the exposure", (_, overrides) => {
  expect(getPeakSuds(createExposureFixture(overrides))).toBe(95);
});

test("listSudsPoints joins a late rating to the one before it", () => {
  const exposure = createExposureFixture({ sudsReadings: [{ minute: 9, suds: 80 }] });
  expect(listSudsPoints(exposure)).toEqual([
    { x: 0, y: 70 },
    { x: 9, y: 80 },
  ]);
});

test("listSudsPoints leaves a gap for an interval without a rating", () => {
  const exposure = createExposureFixture({ sudsReadings: [{ minute: 10, suds: 80 }] });
  expect(listSudsPoints(exposure).map(({ y }) => y)).toEqual([70, null, 80]);
});

test("listSudsPoints puts sudsAfter at the minute of endAt", () => {
  const exposure = createExposureFixture({ endAt: "2027-01-11T09:07:30.000Z", sudsAfter: 0 });
  expect(listSudsPoints(exposure).at(-1)).toEqual({ x: 7, y: 0 });
});

test("getNextRatingMinute returns 10 after a rating at minute 7", () => {
  const exposure = createExposureFixture({ sudsReadings: [{ minute: 7, suds: 80 }] });
  expect(getNextRatingMinute(exposure)).toBe(10);
});

test("addSudsReading replaces a reading of the same minute", () => {
  const exposure = createExposureFixture({ sudsReadings: [{ minute: 5, suds: 80 }] });
  expect(addSudsReading(exposure, 60, getEpochMs("09:05:40")).sudsReadings).toEqual([
    { minute: 5, suds: 60 },
  ]);
});

test.each([
  ["11:19:59", false],
  ["11:20:00", true],
])("isExposureStale at %s, with a target that ended at 09:20, returns %s", (time, expected) => {
  const exposure = createExposureFixture({ targetMinutes: 20 });
  expect(isExposureStale(exposure, getEpochMs(time))).toBe(expected);
});

test.each([
  ["09:19:59", "2027-01-11T09:20:00.000Z"],
  ["09:20:00", null],
])("createExposureTimer at %s, with a 20-minute target, has deadlineAt %s", (time, expected) => {
  const exposure = createExposureFixture({ targetMinutes: 20 });
  expect(createExposureTimer(exposure, getEpochMs(time)).deadlineAt).toBe(expected);
});
