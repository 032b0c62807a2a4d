import { screen } from "@testing-library/react-native";
import { selectCoinBalance } from "../../store/coinLedger";
import { selectRecords } from "../../store/records";
import { DEFAULT_NOW } from "../support/clock";
import { createSleepEntryFixture, createSleepEntryFixtures } from "../support/diaryFixtures";
import { enterText, navigateTo, pickTime, press, renderApp } from "../support/renderApp";

const WEEK_ENTRIES = createSleepEntryFixtures({ startDate: "2027-01-04" });

const listEntries = (store) => selectRecords(store.getState(), "sleepEntries");

function renderDiary(sleepEntries, options) {
  return renderApp({ path: "/track", collections: { sleepEntries }, ...options });
}

async function renderNewForm(sleepEntries = [], options = {}) {
  const runtime = await renderDiary(sleepEntries, options);
  await navigateTo("/sleep/new");
  return runtime;
}

describe("form", () => {
  test("a new entry starts from the last one and stores timeZone and createdAt", async () => {
    const lastEntry = createSleepEntryFixture({ nightOf: "2027-01-09", lightsOut: "00:15" });
    const { store } = await renderNewForm([lastEntry], { timeZone: "Europe/Berlin" });

    await press("Save");

    expect(listEntries(store)[1]).toMatchObject({
      nightOf: "2027-01-10",
      lightsOut: "00:15",
      latencyMin: 30,
      timeZone: "Europe/Berlin",
      createdAt: DEFAULT_NOW,
    });
  });

  test("bedTime and finalWake follow lightsOut and outOfBed", async () => {
    const { store } = await renderNewForm();

    await pickTime(/^Lights out/, "22:00");
    await pickTime(/^Out of bed/, "06:00");
    await press("Save");

    expect(listEntries(store)).toMatchObject([{ bedTime: "22:00", finalWake: "06:00" }]);
  });

  test("time asleep and efficiency update before saving", async () => {
    await renderNewForm();

    await enterText("Minutes to fall asleep", "120");

    expect(screen.getByText("6 h asleep")).toBeOnTheScreen();
    expect(screen.getByText("75% efficiency")).toBeOnTheScreen();
  });

  test("a second entry for one night is refused", async () => {
    const { store } = await renderNewForm([createSleepEntryFixture()]);

    await press("Save");

    expect(screen.getByText(/^This night is already in your diary/)).toBeOnTheScreen();
    expect(listEntries(store)).toHaveLength(1);
  });

  test("the refused second entry leads to the existing one", async () => {
    const { store } = await renderNewForm([createSleepEntryFixture()]);

    await press("Edit that entry");
    await press("Very restful", "radio");
    await press("Save");

    expect(listEntries(store)).toMatchObject([{ id: "sleep-2027-01-10", quality: 5 }]);
  });

  test("a latency longer than the night is a field error", async () => {
    const { store } = await renderNewForm();

    await enterText("Minutes to fall asleep", "481");
    await press("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(/more time awake than you spent in bed/);
    expect(listEntries(store)).toEqual([]);
  });

  test("a later outOfBed clears the latency error", async () => {
    await renderNewForm();
    await enterText("Minutes to fall asleep", "481");

    await pickTime(/^Out of bed/, "08:00");

    expect(screen.queryByRole("alert")).toBeNull();
  });

  test.each([
    [/^Got into bed/, "23:30", "Choose a time at or before lights out."],
    [/^Woke for the day/, "07:30", "Choose a time between lights out and getting up."],
    [/^Out of bed/, "23:00", "Choose a time after lights out."],
    [/^Lights out/, "10:00", "This night hasn’t begun yet. Choose the evening before."],
  ])("%s at %s is a field error", async (rowName, time, expectedMessage) => {
    await renderNewForm();

    await pickTime(rowName, time);

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  });

  test.each([
    ["Add 40 min and save", 50],
    ["Save as it is", 10],
  ])("after 40 minutes awake before outOfBed, %s stores wasoMin %i", async (answer, wasoMin) => {
    const { store } = await renderNewForm();
    await enterText("Minutes awake after that", "10");
    await pickTime(/^Woke for the day/, "06:20");

    await press("Save");
    await press(answer);

    expect(listEntries(store)).toMatchObject([{ wasoMin }]);
  });

  test("deleting an entry reverses its coins", async () => {
    const { store } = await renderDiary([createSleepEntryFixture()]);

    await press(/^Last night/);
    await press("Delete");
    await press("Delete");

    expect(screen.getByText("Get to know your nights")).toBeOnTheScreen();
    expect(selectCoinBalance(store.getState())).toBe(0);
  });
});

describe("window", () => {
  test("6 entries show progress", async () => {
    await renderDiary(WEEK_ENTRIES.slice(1));

    expect(screen.getByText("6 of 7 nights")).toBeOnTheScreen();
  });

  test("7 entries show the caution in place of the first window", async () => {
    await renderDiary(WEEK_ENTRIES);

    expect(screen.getByText(/bipolar disorder/)).toBeOnTheScreen();
    expect(screen.queryByText("00:00 – 07:00")).toBeNull();
  });

  test("accepting the caution shows the window and its explanation", async () => {
    await renderDiary(WEEK_ENTRIES);

    await press("Show my window");

    expect(screen.getByText("00:00 – 07:00")).toBeOnTheScreen();
    expect(screen.getByText("7 h, your average sleep over 7 nights.")).toBeOnTheScreen();
  });

  test("a chosen wake time moves the window", async () => {
    await renderDiary(WEEK_ENTRIES, { settings: { hasSeenSleepWindowNotice: true } });

    await press("Change wake time");
    await pickTime(/^Wake time/, "06:30");

    expect(screen.getByText("23:30 – 06:30")).toBeOnTheScreen();
  });
});

test("areScoresHidden removes every percentage from the diary and the form", async () => {
  const settings = { areScoresHidden: true, hasSeenSleepWindowNotice: true };
  await renderDiary(WEEK_ENTRIES, { settings });

  await press(/^Last night/);

  expect(screen.queryByText(/%/, { includeHiddenElements: true })).toBeNull();
});
