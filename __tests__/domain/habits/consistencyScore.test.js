import fc from "fast-check";
import { computeConsistencyScore, isScoreBuilding } from "../../../domain/habits/consistencyScore";
import { applyHabitChanges } from "../../../domain/habits/schedule";
import { EVERY_WEEKDAY } from "../../../domain/habits/schemas";
import { TIERS } from "../../../domain/habits/tiers";
import { addDays, getWeekday, listDates } from "../../../utils/dates";
import { TODAY } from "../../support/clock";
import { createHabitFixture } from "../../support/fixtures";

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 500 };

const getPastDate = (daysAgo) => addDays(TODAY, -daysAgo);

/** Returns `[date, tier]` entries from `firstDaysAgo` to `lastDaysAgo`. */
function listTiers(tier, firstDaysAgo, lastDaysAgo) {
  return listDates(getPastDate(firstDaysAgo), getPastDate(lastDaysAgo)).map((date) => [date, tier]);
}

function createInput({ ageDays, tiers = [], scheduleDays = EVERY_WEEKDAY, freezes = [] }) {
  const habit = createHabitFixture({ startDate: getPastDate(ageDays), scheduleDays });
  return { habit, tierByDate: new Map(tiers), freezes, today: TODAY };
}

function addLog(input, date, tier) {
  return { ...input, tierByDate: new Map(input.tierByDate).set(date, tier) };
}

describe("computeConsistencyScore", () => {
  test.each([
    ["created today, no log", null, { ageDays: 0 }],
    ["created today, Gold today", 6, { ageDays: 0, tiers: listTiers("gold", 0, 0) }],
    [
      "created today, Gold on the last 15 days",
      76,
      { ageDays: 0, tiers: listTiers("gold", 14, 0) },
    ],
    ["90 days old, Gold on the last 15 days", 59, { ageDays: 90, tiers: listTiers("gold", 14, 0) }],
    ["Gold on each of its 21 days", 100, { ageDays: 20, tiers: listTiers("gold", 20, 0) }],
    ["90 days of Gold, today unlogged", 100, { ageDays: 90, tiers: listTiers("gold", 90, 1) }],
    [
      "90 days of Gold, today Bronze",
      100,
      { ageDays: 90, tiers: [...listTiers("gold", 90, 1), [TODAY, "bronze"]] },
    ],
    ["90 days of Gold, yesterday missed", 96, { ageDays: 91, tiers: listTiers("gold", 91, 2) }],
    ["90 days of Silver", 50, { ageDays: 89, tiers: listTiers("silver", 89, 0) }],
    ["90 days of Bronze", 10, { ageDays: 89, tiers: listTiers("bronze", 89, 0) }],
    [
      "Mondays only, Gold on the last four",
      17,
      {
        ageDays: 365,
        scheduleDays: [1],
        tiers: [0, 7, 14, 21].map((daysAgo) => [getPastDate(daysAgo), "gold"]),
      },
    ],
  ])("%s gives %s", (_description, expectedScore, options) => {
    expect(computeConsistencyScore(createInput(options))).toBe(expectedScore);
  });

  test("leaves out a log on an unscheduled day", () => {
    const input = createInput({ ageDays: 90, scheduleDays: [1], tiers: listTiers("gold", 3, 1) });

    expect(computeConsistencyScore(input)).toBe(0);
  });

  test("leaves out the days of an ended freeze", () => {
    const freezes = [{ startDate: getPastDate(10), endDate: getPastDate(1) }];

    expect(
      computeConsistencyScore(
        createInput({ ageDays: 90, tiers: listTiers("gold", 90, 11), freezes }),
      ),
    ).toBe(100);
  });

  test("counts a log on the first day of an ended freeze", () => {
    const freezes = [{ startDate: getPastDate(10), endDate: getPastDate(1) }];
    const tiers = [...listTiers("gold", 90, 11), [getPastDate(10), "bronze"]];

    expect(computeConsistencyScore(createInput({ ageDays: 90, tiers, freezes }))).toBe(96);
  });

  test("stays at 100 when a perfect Mon/Wed/Fri habit is changed to daily", () => {
    const tiers = listTiers("gold", 120, 1).filter(([date]) =>
      [1, 3, 5].includes(getWeekday(date)),
    );
    const input = createInput({ ageDays: 120, scheduleDays: [1, 3, 5], tiers });

    const habit = applyHabitChanges({ ...input, changes: { scheduleDays: EVERY_WEEKDAY } });

    expect(computeConsistencyScore({ ...input, habit })).toBe(100);
  });

  test("leaves out the days between archiving and restoring", () => {
    const input = createInput({ ageDays: 90, tiers: listTiers("gold", 90, 21) });
    const archivedHabit = applyHabitChanges({
      ...input,
      today: getPastDate(20),
      changes: { archived: true },
    });

    const habit = applyHabitChanges({
      ...input,
      habit: archivedHabit,
      changes: { archived: false },
    });

    expect(computeConsistencyScore({ ...input, habit })).toBe(100);
  });
});

describe("isScoreBuilding", () => {
  test("is true with 20 eligible days of a daily habit", () => {
    expect(isScoreBuilding(createInput({ ageDays: 20 }))).toBe(true);
  });

  test("is false with 21 eligible days of a daily habit", () => {
    expect(isScoreBuilding(createInput({ ageDays: 21 }))).toBe(false);
  });
});

describe("computeConsistencyScore properties", () => {
  const tierArbitrary = fc.constantFrom(...TIERS);
  const pastDateArbitrary = fc.integer({ min: 1, max: 120 }).map(getPastDate);
  const endedFreezeArbitrary = fc
    .tuple(fc.integer({ min: 20, max: 60 }), fc.integer({ min: 1, max: 20 }))
    .map(([start, end]) => ({ startDate: getPastDate(start), endDate: getPastDate(end) }));
  const inputArbitrary = fc
    .record({
      ageDays: fc.integer({ min: 0, max: 120 }),
      scheduleDays: fc.subarray(EVERY_WEEKDAY, { minLength: 1 }),
      tiers: fc.array(fc.tuple(pastDateArbitrary, tierArbitrary), { maxLength: 120, size: "max" }),
      freezes: fc.array(endedFreezeArbitrary, { maxLength: 1 }),
    })
    .map(createInput);

  test("a score is null or an integer from 0 to 100", () => {
    const expectedScores = [null, ...Array(101).keys()];
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        expect(expectedScores).toContain(computeConsistencyScore(input));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("logging today never lowers the score", () => {
    fc.assert(
      fc.property(inputArbitrary, tierArbitrary, (input, tier) => {
        const scoreAfter = computeConsistencyScore(addLog(input, TODAY, tier));
        expect(Number(scoreAfter)).toBeGreaterThanOrEqual(Number(computeConsistencyScore(input)));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("the score does not move as the days of a freeze pass", () => {
    fc.assert(
      fc.property(inputArbitrary, tierArbitrary, fc.nat(60), (unloggedInput, tier, dayCount) => {
        const input = addLog(unloggedInput, TODAY, tier);
        const freezes = [...input.freezes, { startDate: TODAY, endDate: null }];
        const frozenScore = computeConsistencyScore({
          ...input,
          freezes,
          today: addDays(TODAY, dayCount),
        });
        expect(frozenScore).toBe(computeConsistencyScore(input));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
