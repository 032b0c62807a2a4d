import { screen } from "@testing-library/react-native";
import { resources } from "../../locales/resources";
import { selectCoinBalance } from "../../store/coinLedger";
import { selectRecords } from "../../store/records";
import { TODAY } from "../support/clock";
import { createMealEntryFixture, createPacingEntryFixture } from "../support/diaryFixtures";
import {
  enterText,
  navigateTo,
  pickTime,
  press,
  relaunchApp,
  renderApp,
  setSlider,
} from "../support/renderApp";

describe("diary selection", () => {
  test("the diary parameter replaces the user's selection", async () => {
    await renderApp({ path: "/track?diary=meals" });
    await press("Pacing", "radio");

    await navigateTo("/track?diary=meals");

    expect(screen.getByRole("radio", { name: "Food" })).toBeChecked();
  });

  test("an unknown diary parameter opens the diary of the focus area", async () => {
    await renderApp({ path: "/track?diary=steps", settings: { focusAreas: ["ocd", "pain"] } });

    expect(screen.getByRole("radio", { name: "Pacing" })).toBeChecked();
  });

  test("the selection survives a visit to another tab", async () => {
    await renderApp({ path: "/track" });
    await press("Medication", "radio");

    await press("Today", "tab");
    await press("Track", "tab");

    expect(screen.getByRole("radio", { name: "Medication" })).toBeChecked();
  });
});

describe("food and mood", () => {
  const BREAKFAST = createMealEntryFixture("2027-01-11T04:30:00.000Z", { note: "With Ana" });

  const renderMeals = (mealEntries) =>
    renderApp({ path: "/track?diary=meals", collections: { mealEntries } });

  test("a new entry keeps the last ratings, drops the note and uses the current time", async () => {
    const { store } = await renderMeals([BREAKFAST]);

    await press("Add entry");
    await press("Snack", "radio");
    await setSlider("Fullness after", 5);
    await press("Save");

    expect(selectRecords(store.getState(), "mealEntries")[1]).toMatchObject({
      at: "2027-01-11T09:00:00.000Z",
      kind: "snack",
      satietyBefore: 2,
      satietyAfter: 5,
      mood: 4,
      note: "",
    });
  });

  test("an entry earns no coins", async () => {
    const { store } = await renderMeals([]);

    await press("Add a meal or snack");
    await press("Save");

    expect(selectCoinBalance(store.getState())).toBe(0);
  });

  test("a meal entered out of order removes the flag", async () => {
    await renderMeals([BREAKFAST, createMealEntryFixture("2027-01-11T08:45:00.000Z")]);

    await press("Add entry");
    await pickTime(/^Time/, "06:30");
    await press("Save");

    expect(screen.queryByText(/gap of 4 hours/)).toBeNull();
  });

  test("a draft note survives a relaunch", async () => {
    const runtime = await renderApp({ path: "/meals/new" });
    await enterText("Note (optional)", "At my desk");

    await relaunchApp(runtime, { path: "/meals/new" });

    expect(screen.getByLabelText("Note (optional)")).toHaveDisplayValue("At my desk");
  });

  test("only the first-use sentence mentions calories, weight or portions", () => {
    expect(JSON.stringify(resources.en.meals).match(/calor|weigh|portion/gi)).toHaveLength(3);
    expect(resources.en.meals.empty.message).toMatch(/never counts calories, weight or portions/);
  });
});

describe("pacing", () => {
  const YESTERDAY_ENTRY = createPacingEntryFixture("2027-01-10", 50);

  const renderPacing = (pacingEntries) =>
    renderApp({ path: "/track?diary=pacing", collections: { pacingEntries } });

  test("the form warns when the day's total would exceed 120%", async () => {
    await renderPacing([YESTERDAY_ENTRY, createPacingEntryFixture(TODAY, 40)]);
    await press("Add activity");

    await enterText("Minutes", "21");

    expect(
      screen.getByText(/^Boom day: 1 h 1 min is over 120% of your usual 50 min/),
    ).toBeOnTheScreen();
  });

  test("the form does not count an edited entry twice", async () => {
    await renderPacing([
      YESTERDAY_ENTRY,
      createPacingEntryFixture(TODAY, 40, { activity: "Yoga" }),
    ]);
    await press(/^Yoga/);

    await enterText("Minutes", "60");

    expect(screen.queryByText(/^Boom day:/)).toBeNull();
  });

  test("the list warns on a boom day", async () => {
    await renderPacing([YESTERDAY_ENTRY, createPacingEntryFixture(TODAY, 61)]);

    expect(screen.getByText(/^Boom day:/)).toBeOnTheScreen();
  });

  test("the first entry is not saved with ratings that the user did not choose", async () => {
    const { store } = await renderApp({ path: "/pacing/new" });
    await enterText("What did you do?", "Gardening");

    await press("Save");

    expect(selectRecords(store.getState(), "pacingEntries")).toEqual([]);
  });

  test("a recent activity fills in its name and minutes", async () => {
    const olderEntry = createPacingEntryFixture("2027-01-09", 25, { activity: "Gardening" });
    const { store } = await renderPacing([olderEntry, YESTERDAY_ENTRY]);
    await press("Add activity");

    await press("Gardening", "radio");
    await press("Save");

    expect(selectRecords(store.getState(), "pacingEntries")[2]).toMatchObject({
      date: TODAY,
      activity: "Gardening",
      minutes: 25,
    });
  });

  test.each([
    ["", "Enter 1 or more."],
    ["0", "Enter 1 or more."],
    ["1441", "Use 1,440 or less."],
  ])("minutes %j is a field error", async (text, expectedMessage) => {
    await renderApp({ path: "/pacing/new" });

    await enterText("Minutes", text);

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  });
});
