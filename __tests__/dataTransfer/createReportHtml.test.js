import { createReportHtml } from "../../dataTransfer/report/createReportHtml";
import { createI18n } from "../../runtime/createI18n";
import { listDates } from "../../utils/dates";
import { createDemoDataset, createStoreWithData } from "../support/backupFiles";
import {
  createDoseLogFixture,
  createMealEntryFixture,
  createMedicationFixture,
  createPacingEntryFixture,
  createSleepEntryFixture,
} from "../support/diaryFixtures";
import { createHabitFixture } from "../support/fixtures";
import { getVisibleText } from "../support/getVisibleText";
import { createPhq9Fixture } from "../support/phq9Fixture";

const PERIOD = { startDate: "2026-12-13", endDate: "2027-01-11" };
const MARKUP = '<img src="x">';
const SIDE_EFFECT_COLLECTIONS = {
  medications: [createMedicationFixture()],
  doseLogs: [
    createDoseLogFixture({ id: "skipped", at: "2027-01-10T08:00:00.000Z", taken: false }),
    createDoseLogFixture({ sideEffects: "Nausea" }),
  ],
};

async function createHtml(collections, { locale = "en", ...options } = {}) {
  const store = await createStoreWithData({ collections, settings: { locale } });
  return createReportHtml(store.getState(), { t: createI18n(locale).t, ...PERIOD, ...options });
}

async function createText(collections, options) {
  return getVisibleText(await createHtml(collections, options));
}

test("with no data every section says so", async () => {
  expect((await createText({})).match(/Nothing recorded in this period/g)).toHaveLength(10);
});

test.each(["en", "es", "fr", "de", "pt"])("the %s report has no missing string", async (locale) => {
  const text = await createText(createDemoDataset().collections, { locale, hasFreeText: true });
  expect(text).not.toMatch(/pdf\.|sections\.|bands\.|\{\{|undefined|NaN/);
});

test("user text is escaped", async () => {
  const html = await createHtml(
    { habits: [createHabitFixture({ name: MARKUP })] },
    { name: MARKUP },
  );
  expect(html).not.toContain("<img");
  expect(html).toContain("&lt;img src=&quot;x&quot;&gt;");
});

test("free text is left out by default", async () => {
  const text = await createText({ ...createDemoDataset().collections, ...SIDE_EFFECT_COLLECTIONS });
  expect(text).not.toMatch(/Reframe:|rechecking the lock|Nausea/);
});

test("free text adds thoughts, ladder steps and side-effect notes", async () => {
  const collections = { ...createDemoDataset().collections, ...SIDE_EFFECT_COLLECTIONS };
  expect(await createText(collections, { hasFreeText: true })).toMatch(
    /rechecking the lock.*Reframe:.*Nausea/,
  );
});

test("a positive item 9 is reported even when its row does not fit", async () => {
  const screenerResults = [
    createPhq9Fixture({ date: "2026-12-20", item9: 2 }),
    ...listDates("2027-01-01", "2027-01-08").map((date) => createPhq9Fixture({ date })),
  ];
  expect(await createText({ screenerResults })).toContain(
    "Results above 0: 1 of 9. The latest was 2, on 20 Dec 2026.",
  );
});

test("a result outside the period is left out", async () => {
  const screenerResults = [createPhq9Fixture({ date: "2026-12-12" })];
  expect(await createText({ screenerResults })).not.toContain("Moderately severe");
});

test("habits that do not fit are counted", async () => {
  const habits = Array.from({ length: 25 }, (_, index) => createHabitFixture({ id: `h${index}` }));
  expect(await createText({ habits })).toContain("12 more in the CSV");
});

test("a habit with no eligible day has no score", async () => {
  expect(await createText({ habits: [createHabitFixture()] })).toContain("Morning walk 0 0 0 — —");
});

test("sleep averages name their night count and leave out frozen nights", async () => {
  const text = await createText({
    sleepEntries: [
      createSleepEntryFixture(),
      createSleepEntryFixture({ nightOf: "2027-01-02", wasoMin: 300 }),
    ],
    graceFreezes: [{ id: "f", startDate: "2027-01-02", endDate: "2027-01-03", reason: "illness" }],
  });
  expect(text).toContain("Average of 1 night 7 h Time asleep 8 h Time in bed 87.5% Efficiency");
});

test("an exposure shows before, peak and a missing after", async () => {
  const text = await createText({
    ladderItems: [{ id: "l", text: "Lift", anticipatedSuds: 60, order: 0, done: false }],
    exposures: [
      {
        id: "e",
        ladderItemId: "l",
        startAt: "2027-01-10T10:00:00.000Z",
        endAt: "2027-01-10T10:20:00.000Z",
        sudsBefore: 55,
        sudsReadings: [{ minute: 5, suds: 80 }],
      },
    ],
  });
  expect(text).toContain("10 Jan 2027 Expected distress 60 20 55 80 —");
});

test("an unrated urge session has missing means, not zeros", async () => {
  const urgeSessions = [{ id: "u", at: "2027-01-10T10:00:00.000Z", durationSec: 300 }];
  expect(await createText({ urgeSessions })).toContain("— Mean at start, 0–10 — Mean at end");
});

test("meals at 08:00 and 13:00 are one gap of 5 h", async () => {
  const mealEntries = [
    createMealEntryFixture("2027-01-10T08:00:00.000Z"),
    createMealEntryFixture("2027-01-10T13:00:00.000Z"),
  ];
  expect(await createText({ mealEntries })).toContain("1 Gaps of 4 h or more 5 h Longest");
});

test("a medication has its taken, skipped and side-effect counts", async () => {
  expect(await createText(SIDE_EFFECT_COLLECTIONS)).toContain("Sertraline, 50 mg 1 1 1");
});

test("a medication with no logged dose has missing counts", async () => {
  const { medications } = SIDE_EFFECT_COLLECTIONS;
  expect(await createText({ medications })).toContain("Sertraline, 50 mg — — —");
});

test("a boom on the first day uses the week before the period", async () => {
  const pacingEntries = [
    createPacingEntryFixture("2026-12-12", 30),
    createPacingEntryFixture("2026-12-13", 50),
  ];
  expect(await createText({ pacingEntries })).toContain("50 min Activity per day 1 Days above");
});
