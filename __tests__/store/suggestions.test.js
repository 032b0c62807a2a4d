import { SCREENERS } from "../../domain/screeners/scoring";
import { deriveSuggestion, dismissSuggestion } from "../../store/suggestions";
import { listDates } from "../../utils/dates";
import { startTestRuntime } from "../support/createTestRuntime";

function createSleepEntries(startDate, endDate) {
  return listDates(startDate, endDate).map((nightOf) => ({
    id: nightOf,
    nightOf,
    bedTime: "23:00",
    lightsOut: "23:00",
    latencyMin: 30,
    awakenings: 1,
    wasoMin: 30,
    finalWake: "07:00",
    outOfBed: "07:00",
    quality: 3,
  }));
}

function createScreenerResult(type, date) {
  const at = `${date}T10:00:00.000Z`;
  const answers = Array(SCREENERS[type].itemCount).fill(0);
  return { id: `${type}-${date}`, type, answers, total: 0, band: "minimal", at };
}

async function loadSuggestion(settings, collections) {
  const { store } = await startTestRuntime({ settings, collections });
  return deriveSuggestion(store.getState());
}

describe("the insomnia path", () => {
  const settings = { focusAreas: ["insomnia"], readLessonIds: ["sleep"] };

  test("starts with the lesson", async () => {
    expect(await loadSuggestion({ focusAreas: ["insomnia"] })).toMatchObject({ stepId: "sleep" });
  });

  test("asks for the diary with 6 nights", async () => {
    const sleepEntries = createSleepEntries("2027-01-04", "2027-01-09");

    expect(await loadSuggestion(settings, { sleepEntries })).toMatchObject({
      stepId: "keepSleepDiary",
      sleepEntryCount: 6,
    });
  });

  test("suggests nothing once last night is in the diary", async () => {
    const sleepEntries = createSleepEntries("2027-01-10", "2027-01-10");

    expect(await loadSuggestion(settings, { sleepEntries })).toBeNull();
  });

  test("offers the window with 7 nights", async () => {
    const sleepEntries = createSleepEntries("2027-01-04", "2027-01-10");

    expect(await loadSuggestion(settings, { sleepEntries })).toMatchObject({
      stepId: "viewSleepWindow",
    });
  });

  test("does not offer the window when the diary step was dismissed with no nights", async () => {
    expect(
      await loadSuggestion({ ...settings, dismissedSuggestionIds: ["keepSleepDiary"] }),
    ).toBeNull();
  });

  test("ends once the window has been seen", async () => {
    expect(await loadSuggestion({ ...settings, hasSeenSleepWindowNotice: true })).toBeNull();
  });
});

describe("a screener", () => {
  test("is not suggested 13 days after the last result", async () => {
    const screenerResults = [createScreenerResult("PHQ9", "2026-12-29")];

    expect(await loadSuggestion({}, { screenerResults })).toMatchObject({ stepId: "microHabits" });
  });

  test("precedes the path 14 days after the last result", async () => {
    const screenerResults = [createScreenerResult("PHQ9", "2026-12-28")];

    expect(await loadSuggestion({}, { screenerResults })).toMatchObject({ stepId: "retakePHQ9" });
  });

  test("with the older result goes first when both are due", async () => {
    const screenerResults = [
      createScreenerResult("PHQ9", "2026-12-20"),
      createScreenerResult("GAD7", "2026-12-10"),
    ];

    expect(await loadSuggestion({}, { screenerResults })).toMatchObject({ stepId: "retakeGAD7" });
  });

  test("is suggested again when only an earlier retake was dismissed", async () => {
    const settings = { dismissedSuggestionIds: ["retakePHQ9:2026-11-01"] };
    const screenerResults = [
      createScreenerResult("PHQ9", "2026-11-01"),
      createScreenerResult("PHQ9", "2026-12-20"),
    ];

    expect(await loadSuggestion(settings, { screenerResults })).toMatchObject({
      id: "retakePHQ9:2026-12-20",
    });
  });

  test("result completes the path's first-screener step", async () => {
    const settings = { focusAreas: ["anxiety"], readLessonIds: ["anxietyCycle"] };
    const screenerResults = [createScreenerResult("GAD7", "2027-01-10")];

    expect(await loadSuggestion(settings, { screenerResults })).toMatchObject({ stepId: "suds" });
  });
});

test("the focus area with the fewest finished steps goes first", async () => {
  const settings = { focusAreas: ["anxiety", "pain"], readLessonIds: ["anxietyCycle"] };

  expect(await loadSuggestion(settings)).toMatchObject({ stepId: "pacing" });
});

test("a record completes its step", async () => {
  const settings = { focusAreas: ["cravings"], readLessonIds: ["urgeSurfing"] };
  const urgeSessions = [{ id: "urge", at: "2027-01-10T10:00:00.000Z", durationSec: 300 }];

  expect(await loadSuggestion(settings, { urgeSessions })).toMatchObject({ stepId: "relapse" });
});

test("an exposure is not suggested with an empty ladder", async () => {
  const dismissedSuggestionIds = ["erp", "firstAnalysis", "suds", "buildLadder"];

  expect(await loadSuggestion({ focusAreas: ["ocd"], dismissedSuggestionIds })).toBeNull();
});

test("there is no suggestion in grace mode", async () => {
  const graceFreezes = [{ id: "freeze", startDate: "2027-01-10", reason: "illness" }];

  expect(await loadSuggestion({}, { graceFreezes })).toBeNull();
});

test("the day after a dismissal offers the following step", async () => {
  const { store } = await startTestRuntime();
  await dismissSuggestion(store, "microHabits");

  jest.setSystemTime(new Date("2027-01-12T09:00:00.000Z"));
  store.refreshToday();

  expect(deriveSuggestion(store.getState())).toMatchObject({ stepId: "cbt" });
});
