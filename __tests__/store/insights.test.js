import { deriveInsights } from "../../store/insights";
import { createTestServices, loadStore } from "../support/createTestRuntime";
import { createHabitFixture, createHabitLogFixture } from "../support/fixtures";
import {
  createCheckInFixtures,
  createDistortionFixtures,
  createMoodMealFixture,
  createNightFixtures,
} from "../support/insightsFixtures";

async function loadInsights(collections, { options, ...serviceOptions } = {}) {
  const store = await loadStore(await createTestServices({ collections, ...serviceOptions }));
  return deriveInsights(store.getState(), options);
}

async function loadRecentValues(xSeriesId, collections) {
  const { correlation } = await loadInsights(collections, { options: { xSeriesId } });
  return correlation.x.values.slice(-4);
}

describe("series", () => {
  test("a night's sleep pairs with the mood of the day after it", async () => {
    const { correlation } = await loadInsights({
      sleepEntries: createNightFixtures([4], "2027-01-10"),
      checkIns: createCheckInFixtures([1, 2, 3]),
    });

    expect(correlation.pairs).toEqual([[7, 2]]);
  });

  test("with lagDays 1, a day's mood pairs with the sleep of that night", async () => {
    const { correlation } = await loadInsights(
      {
        checkIns: createCheckInFixtures([5], "2026-12-31"),
        sleepEntries: createNightFixtures([1, 2, 3], "2027-01-02"),
      },
      { options: { xSeriesId: "mood", ySeriesId: "hoursAsleep", lagDays: 1 } },
    );

    expect(correlation.pairs).toEqual([[5, 5]]);
  });

  test("a habit is null before its start, 0 on a missed day and null on an unlogged today", async () => {
    const values = await loadRecentValues("habit:walk", {
      habits: [createHabitFixture({ startDate: "2027-01-09" })],
      habitLogs: [createHabitLogFixture({ date: "2027-01-09", tier: "silver" })],
    });

    expect(values).toEqual([null, 50, 0, null]);
  });

  test("a habit is null on an unscheduled day", async () => {
    const values = await loadRecentValues("habit:walk", {
      habits: [createHabitFixture({ startDate: "2027-01-01", scheduleDays: [6] })],
    });

    expect(values).toEqual([null, 0, null, null]);
  });

  test("allHabits is the mean of the habits that have a value, up to yesterday", async () => {
    const values = await loadRecentValues("allHabits", {
      habits: [
        createHabitFixture({ startDate: "2027-01-09" }),
        createHabitFixture({ id: "read", startDate: "2027-01-10" }),
      ],
      habitLogs: ["2027-01-09", "2027-01-10", "2027-01-11"].map((date) =>
        createHabitLogFixture({ date }),
      ),
    });

    expect(values).toEqual([null, 100, 50, null]);
  });

  test("a frozen day has no value", async () => {
    const values = await loadRecentValues("mood", {
      checkIns: createCheckInFixtures([1, 2, 3, 4]),
      graceFreezes: [
        { id: "freeze", reason: "illness", startDate: "2027-01-09", endDate: "2027-01-10" },
      ],
    });

    expect(values).toEqual([1, null, null, 4]);
  });

  test("mood is the check-in, or the mean of the food journal on a day without one", async () => {
    const values = await loadRecentValues("mood", {
      checkIns: createCheckInFixtures([5]),
      mealEntries: [
        createMoodMealFixture("2027-01-10T08:00:00.000Z", 2),
        createMoodMealFixture("2027-01-10T12:00:00.000Z", 3),
        createMoodMealFixture("2027-01-11T08:00:00.000Z", 1),
      ],
    });

    expect(values).toEqual([null, null, 2.5, 5]);
  });

  test("activityMinutes is the sum of the day's entries", async () => {
    const entry = { date: "2027-01-11", activity: "Walk", effort: 3, fatigueAfter: 3, pain: 3 };

    const values = await loadRecentValues("activityMinutes", {
      pacingEntries: [
        { ...entry, id: "first", minutes: 20 },
        { ...entry, id: "second", minutes: 25 },
      ],
    });

    expect(values).toEqual([null, null, null, 45]);
  });

  test("an urge session with no rating has no value", async () => {
    const values = await loadRecentValues("urgeStrength", {
      urgeSessions: [
        { id: "rated", at: "2027-01-10T08:00:00.000Z", durationSec: 300, urgeStart: 0 },
        { id: "unrated", at: "2027-01-11T08:00:00.000Z", durationSec: 300 },
      ],
    });

    expect(values).toEqual([null, null, 0, null]);
  });

  test("the id of a deleted habit falls back to the default series", async () => {
    const { correlation } = await loadInsights({}, { options: { xSeriesId: "habit:deleted" } });

    expect(correlation.x.id).toBe("hoursAsleep");
  });
});

describe("votes", () => {
  const collections = {
    habits: [
      createHabitFixture({ identity: "A runner" }),
      createHabitFixture({ id: "run", identity: "a  RUNNER" }),
    ],
    habitLogs: [
      createHabitLogFixture({ date: "2026-12-31" }),
      createHabitLogFixture({ date: "2027-01-01" }),
      createHabitLogFixture({ date: "2027-01-01", habitId: "run" }),
    ],
  };

  test("this month starts on its first day and merges identities by case and spacing", async () => {
    const { votes } = await loadInsights(collections);

    expect(votes.identities).toMatchObject([{ identity: "A runner", voteCount: 2 }]);
  });

  test("the previous month ends on its last day", async () => {
    const { votes } = await loadInsights(collections, { options: { monthsAgo: 1 } });

    expect(votes).toMatchObject({ month: "2026-12", identities: [{ voteCount: 1 }] });
  });

  test("the month of the first log has no earlier month", async () => {
    const { votes } = await loadInsights(collections, { options: { monthsAgo: 1 } });

    expect(votes.hasEarlierMonth).toBe(false);
  });
});

describe("activity", () => {
  test("the heatmap has 365 days and one Bronze log gives today the lowest level", async () => {
    const { heatmap } = await loadInsights({
      habits: [createHabitFixture()],
      habitLogs: [createHabitLogFixture({ tier: "bronze" })],
    });

    expect(heatmap.days[364]).toEqual({ date: "2027-01-11", level: "low" });
  });

  test("the heatmap puts a timestamp on its local date", async () => {
    const { heatmap } = await loadInsights(
      { mealEntries: [createMoodMealFixture("2027-01-10T02:00:00.000Z", 3)] },
      { timeZone: "America/New_York" },
    );

    expect(heatmap.firstActiveDate).toBe("2027-01-09");
  });

  test("the heatmap marks a frozen day that has no record", async () => {
    const { heatmap } = await loadInsights({
      graceFreezes: [{ id: "freeze", reason: "illness", startDate: "2027-01-11" }],
    });

    expect(heatmap.days.at(-1).level).toBe("frozen");
  });

  test("the weekly review counts seven days and omits collections with no record", async () => {
    const { weeklyReview } = await loadInsights({
      checkIns: createCheckInFixtures([3, 3, 3, 3, 3, 3, 3, 3]),
    });

    expect(weeklyReview.recordCounts).toEqual([{ name: "checkIns", count: 7 }]);
  });

  test("distortions are those of the period, most frequent first", async () => {
    const { distortions } = await loadInsights({
      thoughtRecords: [
        ...createDistortionFixtures(["mentalFilter"], "2026-01-01T08:00:00.000Z"),
        ...createDistortionFixtures(["labelling", "magnifying", "magnifying"]),
      ],
    });

    expect(distortions.mostFrequent).toEqual([
      { distortion: "magnifying", count: 2 },
      { distortion: "labelling", count: 1 },
    ]);
  });
});
