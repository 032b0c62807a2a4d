import {
  compareScreenerResults,
  hasSelfHarmAnswer,
  isModerateOrAbove,
  listBandRanges,
} from "../../../domain/screeners/interpretation";
import { getNextScreenerDate, isEarlyRetake } from "../../../domain/screeners/retake";
import { screenerResultSchema } from "../../../domain/screeners/schemas";
import { scoreScreener } from "../../../domain/screeners/scoring";
import { createAnswers, createScreenerResultFixture } from "../../support/therapyFixtures";

test.each([
  ["PHQ9", 0, "minimal"],
  ["PHQ9", 4, "minimal"],
  ["PHQ9", 5, "mild"],
  ["PHQ9", 9, "mild"],
  ["PHQ9", 10, "moderate"],
  ["PHQ9", 14, "moderate"],
  ["PHQ9", 15, "moderately severe"],
  ["PHQ9", 19, "moderately severe"],
  ["PHQ9", 20, "severe"],
  ["PHQ9", 27, "severe"],
  ["GAD7", 0, "minimal"],
  ["GAD7", 4, "minimal"],
  ["GAD7", 5, "mild"],
  ["GAD7", 9, "mild"],
  ["GAD7", 10, "moderate"],
  ["GAD7", 14, "moderate"],
  ["GAD7", 15, "severe"],
  ["GAD7", 21, "severe"],
])("scoreScreener puts a %s total of %i in the %s band", (type, total, band) => {
  expect(scoreScreener(type, createAnswers(type, total))).toEqual({ total, band });
});

test("listBandRanges covers the GAD7 scale without a gap", () => {
  expect(listBandRanges("GAD7")).toEqual([
    { band: "minimal", minimumTotal: 0, maximumTotal: 4 },
    { band: "mild", minimumTotal: 5, maximumTotal: 9 },
    { band: "moderate", minimumTotal: 10, maximumTotal: 14 },
    { band: "severe", minimumTotal: 15, maximumTotal: 21 },
  ]);
});

test.each([
  [0, false],
  [null, false],
  [1, true],
])("hasSelfHarmAnswer with item 9 = %s returns %s", (answer, expected) => {
  const answers = [0, 0, 0, 0, 0, 0, 0, 0, answer];
  expect(hasSelfHarmAnswer({ type: "PHQ9", answers })).toBe(expected);
});

test.each([
  ["mild", false],
  ["moderate", true],
])("isModerateOrAbove for %s returns %s", (band, expected) => {
  expect(isModerateOrAbove(band)).toBe(expected);
});

test.each([
  ["PHQ9", 5, { direction: "lower", pointCount: 5, isReliable: false }],
  ["PHQ9", 4, { direction: "lower", pointCount: 6, isReliable: true }],
  ["GAD7", 13, { direction: "higher", pointCount: 3, isReliable: false }],
  ["GAD7", 14, { direction: "higher", pointCount: 4, isReliable: true }],
  ["GAD7", 10, { direction: "same", pointCount: 0, isReliable: false }],
])("compareScreenerResults describes a %s change from 10 to %i", (type, total, expected) => {
  expect(compareScreenerResults({ type, total: 10 }, { type, total })).toEqual(expected);
});

test("getNextScreenerDate returns the date 14 days later", () => {
  expect(getNextScreenerDate("2026-12-28")).toBe("2027-01-11");
});

test.each([
  [13, "2027-01-10", true],
  [14, "2027-01-11", false],
])("isEarlyRetake on day %i (%s) returns %s", (_, today, expected) => {
  expect(isEarlyRetake("2026-12-28", today)).toBe(expected);
});

test.each([
  ["8 answers", { answers: [3, 3, 1, 0, 0, 0, 0, 0] }, ["answers"]],
  ["a negative answer", { answers: [-1, 0, 0, 0, 0, 0, 0, 0, 0] }, ["answers", 0]],
  ["a total that is not the sum", { total: 8 }, ["total"]],
  ["a band that does not contain the total", { band: "severe" }, ["band"]],
])("screenerResultSchema rejects a PHQ9 result with %s", (_, overrides, path) => {
  const result = { ...createScreenerResultFixture({ total: 7 }), ...overrides };
  expect(screenerResultSchema.safeParse(result).error.issues).toMatchObject([{ path }]);
});
