import { act, screen } from "@testing-library/react-native";
import { logHabit } from "../../store/habitLogs";
import { refillMedication } from "../../store/medications";
import { selectRecords } from "../../store/records";
import { createMedicationFixture, createPacingEntryFixture } from "../support/diaryFixtures";
import { createHabitFixture, createHabitLogFixture } from "../support/fixtures";
import { enterText, pickTime, press, relaunchApp, renderApp } from "../support/renderApp";

const THREE_DAYS_LATER = "2027-01-14T13:00:00.000Z";

const listRecords = ({ store }, name) => selectRecords(store.getState(), name);

describe("a diary draft that is saved three days later", () => {
  // A pacing form takes its ratings from the previous entry.
  const collections = {
    medications: [createMedicationFixture()],
    pacingEntries: [createPacingEntryFixture("2027-01-10", 50)],
  };

  async function saveAfterRelaunch(runtime, path) {
    const relaunchedRuntime = await relaunchApp(runtime, { path, now: THREE_DAYS_LATER });
    await press("Save");
    return relaunchedRuntime;
  }

  test.each([
    ["/meals/new", "Note (optional)", "mealEntries", { note: "5", at: THREE_DAYS_LATER }],
    ["/pacing/new", "What did you do?", "pacingEntries", { activity: "5", date: "2027-01-14" }],
    [
      "/medications/sertraline/dose",
      "Side effects",
      "doseLogs",
      { sideEffects: "5", at: THREE_DAYS_LATER },
    ],
    ["/sleep/new", "Times you woke", "sleepEntries", { awakenings: 5, nightOf: "2027-01-13" }],
  ])("of %s keeps its input and takes the current day", async (path, label, name, expected) => {
    const runtime = await renderApp({ collections, path });
    await enterText(label, "5");

    const relaunchedRuntime = await saveAfterRelaunch(runtime, path);

    expect(listRecords(relaunchedRuntime, name).at(-1)).toMatchObject(expected);
  });

  test("keeps a time that the user chose, with its day", async () => {
    const runtime = await renderApp({ path: "/meals/new" });
    await pickTime(/^Time/, "07:30");

    const relaunchedRuntime = await saveAfterRelaunch(runtime, "/meals/new");

    expect(listRecords(relaunchedRuntime, "mealEntries")[0].at).toBe("2027-01-11T07:30:00.000Z");
  });

  test("keeps a refill date that was set after the draft", async () => {
    const path = "/medications/sertraline/edit";
    const runtime = await renderApp({ collections, path });
    await enterText("Name", "Zoloft");
    const refill = { pillCount: 28, refillDate: "2027-02-08" };
    await act(() => refillMedication(runtime.store, "sertraline", refill));

    const relaunchedRuntime = await saveAfterRelaunch(runtime, path);

    expect(listRecords(relaunchedRuntime, "medications")).toMatchObject([
      { name: "Zoloft", pillsLeft: 28, refillDate: "2027-02-08" },
    ]);
  });
});

describe("the draft of a habit log", () => {
  const path = "/habits/walk";

  async function renderDraftNote() {
    const habitLogs = [createHabitLogFixture({ tier: "bronze" })];
    const runtime = await renderApp({
      collections: { habits: [createHabitFixture()], habitLogs },
      path,
    });
    await press("Today · Bronze");
    await enterText("Note (optional)", "Raining");
    return runtime;
  }

  test("does not undo a later upgrade", async () => {
    const runtime = await relaunchApp(await renderDraftNote(), { path });
    await act(() => logHabit(runtime.store, { habitId: "walk", tier: "gold" }).saving);

    await press("Today · Gold");
    await press("Save");

    expect(screen.getByRole("button", { name: "Today · Gold, Raining" })).toBeOnTheScreen();
  });

  test("is deleted with the log", async () => {
    const runtime = await renderDraftNote();

    await press("Delete log");
    await press("Delete");

    expect(listRecords(runtime, "drafts")).toEqual([]);
  });
});
