import { HABIT_ICON_NAMES } from "../../constants/habitAppearance";
import { selectCoinBalance } from "../../store/coinLedger";
import { startFreeze } from "../../store/grace";
import { logHabit } from "../../store/habitLogs";
import { deleteRecord, selectRecords } from "../../store/records";
import { updateDeviceSettings, updateSettings } from "../../store/settings";
import { createIconSvg } from "../../widgets/svgMarkup";
import { createTestServices, loadStore } from "../support/createTestRuntime";
import { createHabitFixture, createHabitLogFixture } from "../support/fixtures";
import { createHeadlessRuntime, restartHeadless } from "../support/notifications";
import {
  listWidgetButtonLabels,
  listWidgetProps,
  listWidgetTexts,
  tapWidget,
} from "../support/widget";

const WALK = createHabitFixture();
const LOG_WALK = "Log Bronze: Morning walk";
const FOUR_HABITS = ["A", "B", "C", "D"].map((name, index) =>
  createHabitFixture({ id: name, name, order: -index }),
);

async function addWidget({ habits = [WALK], habitLogs = [], size, ...options } = {}) {
  const services = await createTestServices({ collections: { habits, habitLogs }, ...options });
  const runtime = createHeadlessRuntime(services);
  await services.widget.add(size);
  return runtime;
}

async function listStoredLogs({ services }) {
  const store = await loadStore(services);
  return selectRecords(store.getState(), "habitLogs").map(({ date, tier }) => ({ date, tier }));
}

const waitForRedraw = () => jest.advanceTimersByTimeAsync(0);

describe("drawing", () => {
  test("shows the date, the progress and each habit with its Bronze step", async () => {
    expect(listWidgetTexts(await addWidget())).toEqual([
      "Mon 11 Jan",
      "0 of 1 logged",
      "Morning walk",
      "Shoes on",
      "Bronze",
    ]);
  });

  test("shows the first three habits in the user's order", async () => {
    const runtime = await addWidget({ habits: FOUR_HABITS });

    expect(listWidgetButtonLabels(runtime)).toEqual([
      "Log Bronze: D",
      "Log Bronze: C",
      "Log Bronze: B",
    ]);
  });

  test("shows only the rows that fit at 48 dp each", async () => {
    const runtime = await addWidget({ habits: FOUR_HABITS, size: { height: 150 } });

    expect(listWidgetButtonLabels(runtime)).toEqual(["Log Bronze: D", "Log Bronze: C"]);
  });

  test("keeps one line of text per row at 200% text size", async () => {
    const runtime = await addWidget({ size: { fontScale: 2 } });

    expect(listWidgetTexts(runtime)).toEqual(["Mon 11 Jan", "Morning walk"]);
  });

  test("says All logged and shows the tier when every habit is logged", async () => {
    const runtime = await addWidget({ habitLogs: [createHabitLogFixture({ tier: "gold" })] });

    expect(listWidgetTexts(runtime).slice(1)).toEqual([
      "All logged",
      "Morning walk",
      "30 minutes",
      "Gold",
    ]);
  });

  test("omits the count when scores are hidden", async () => {
    const runtime = await addWidget({ settings: { areScoresHidden: true } });

    expect(listWidgetTexts(runtime)).toEqual(["Mon 11 Jan", "Morning walk", "Shoes on", "Bronze"]);
  });

  test.each([
    ["Welcome to Cairnwell", { settings: { onboarded: false } }],
    ["No habits yet", { habits: [] }],
    ["No habits yet", { habits: [createHabitFixture({ archived: true })] }],
    ["Nothing planned today", { habits: [createHabitFixture({ scheduleDays: [2] })] }],
  ])("shows the message %s (case %#)", async (title, options) => {
    expect(listWidgetTexts(await addWidget(options))[0]).toBe(title);
  });

  test("shows a message when storage cannot be read", async () => {
    const services = await createTestServices({ collections: { habits: [WALK] } });
    services.keyValueStorage.unreadableKeys = new Set(services.keyValueStorage.valueByKey.keys());
    const runtime = createHeadlessRuntime(services);

    await services.widget.add();

    expect(listWidgetTexts(runtime)[0]).toBe("Your habits didn’t load");
  });

  test("opens Today from its root view", async () => {
    expect(listWidgetProps(await addWidget())[0]).toMatchObject({
      clickAction: "OPEN_URI",
      clickActionData: { uri: "cairnwell:///" },
    });
  });

  test.each([
    ["system", "light", "#FFFFFF"],
    ["system", "dark", "#1A1B1E"],
    ["dark", "light", "#1A1B1E"],
  ])("with theme %s on a %s phone has the background %s", async (theme, colorScheme, color) => {
    const runtime = await addWidget({ settings: { theme } });

    expect(listWidgetProps(runtime, colorScheme)[0].backgroundColor).toBe(color);
  });

  test.each(HABIT_ICON_NAMES)("has SVG markup for the habit icon %s", (name) => {
    expect(createIconSvg(name, "#000000")).toMatch(/^<svg .*viewBox="0 0 24 24".*<(path|circle) /);
  });
});

describe("redrawing", () => {
  test("follows a log made in the app", async () => {
    const runtime = await addWidget();

    logHabit(runtime.store, { habitId: "walk", tier: "silver" });
    await waitForRedraw();

    expect(listWidgetButtonLabels(runtime)).toEqual(["Silver logged: Morning walk"]);
  });

  test("follows a language switch", async () => {
    const runtime = await addWidget();

    updateSettings(runtime.store, { locale: "de" });
    await waitForRedraw();

    expect(listWidgetButtonLabels(runtime)).toEqual(["Bronze eintragen: Morning walk"]);
  });

  test("follows a freeze", async () => {
    const runtime = await addWidget();

    startFreeze(runtime.store, { reason: "illness" });
    await waitForRedraw();

    expect(listWidgetTexts(runtime)[0]).toBe("Grace mode is on");
  });

  test("follows delete-all", async () => {
    const runtime = await addWidget();

    await runtime.store.deleteAll();
    await waitForRedraw();

    expect(listWidgetTexts(runtime)).toEqual(["Welcome to Cairnwell", "Tap to get started."]);
  });

  test("moves to the new day on a periodic update", async () => {
    const runtime = await addWidget({ habitLogs: [createHabitLogFixture()] });
    jest.setSystemTime(new Date("2027-01-12T00:20:00Z"));

    await runtime.services.widget.runTask();

    expect(listWidgetTexts(runtime).slice(0, 2)).toEqual(["Tue 12 Jan", "0 of 1 logged"]);
  });

  test("removes the user's text when a PIN is set", async () => {
    const runtime = await addWidget();

    updateDeviceSettings(runtime.store, { isPinEnabled: true });
    await waitForRedraw();

    expect(listWidgetTexts(runtime).slice(2)).toEqual(["Habit 1", "Bronze"]);
    expect(listWidgetButtonLabels(runtime)).toEqual(["Log Bronze: Habit 1"]);
  });

  test("shows names with a PIN when the user opts in", async () => {
    const runtime = await addWidget();

    updateDeviceSettings(runtime.store, { isPinEnabled: true, areWidgetNamesShownWithPin: true });
    await waitForRedraw();

    expect(listWidgetButtonLabels(runtime)).toEqual([LOG_WALK]);
  });
});

describe("a tap", () => {
  test("stores Bronze with no UI running", async () => {
    const runtime = restartHeadless(await addWidget(), "2027-01-11T10:00:00Z");

    await tapWidget(runtime, LOG_WALK);

    expect(await listStoredLogs(runtime)).toEqual([{ date: "2027-01-11", tier: "bronze" }]);
  });

  test("is drawn before the task ends", async () => {
    const runtime = restartHeadless(await addWidget(), "2027-01-11T10:00:00Z");

    await tapWidget(runtime, LOG_WALK);

    expect(listWidgetButtonLabels(runtime)).toEqual(["Bronze logged: Morning walk"]);
  });

  test("earns one coin when it arrives twice during launch", async () => {
    const runtime = restartHeadless(await addWidget(), "2027-01-11T10:00:00Z");

    await Promise.all([tapWidget(runtime, LOG_WALK), tapWidget(runtime, LOG_WALK)]);

    expect(selectCoinBalance((await loadStore(runtime.services)).getState())).toBe(1);
  });

  test("never downgrades Gold", async () => {
    const runtime = await addWidget({ habitLogs: [createHabitLogFixture({ tier: "gold" })] });

    await tapWidget(runtime, "Gold logged: Morning walk");

    expect(await listStoredLogs(runtime)).toEqual([{ date: "2027-01-11", tier: "gold" }]);
  });

  test("on yesterday's logged row logs today", async () => {
    const mondayRuntime = await addWidget({ habitLogs: [createHabitLogFixture()] });
    const runtime = restartHeadless(mondayRuntime, "2027-01-12T00:05:00Z");

    await tapWidget(runtime, "Gold logged: Morning walk");

    expect(await listStoredLogs(runtime)).toEqual([
      { date: "2027-01-11", tier: "gold" },
      { date: "2027-01-12", tier: "bronze" },
    ]);
  });

  test("on a habit that was just deleted logs nothing", async () => {
    const runtime = await addWidget();

    deleteRecord(runtime.store, "habits", "walk");
    await tapWidget(runtime, LOG_WALK);

    expect(await listStoredLogs(runtime)).toEqual([]);
  });

  test("whose save fails leaves the row unlogged and says so", async () => {
    const runtime = await addWidget();
    runtime.services.keyValueStorage.remainingWriteCount = 0;

    await tapWidget(runtime, LOG_WALK);

    expect(listWidgetButtonLabels(runtime)).toEqual([LOG_WALK]);
    expect(listWidgetTexts(runtime)[0]).toBe("Not saved. Tap again.");
  });

  test("after a failed save stores and draws the log", async () => {
    const runtime = await addWidget();
    runtime.services.keyValueStorage.remainingWriteCount = 0;
    await tapWidget(runtime, LOG_WALK);
    runtime.services.keyValueStorage.remainingWriteCount = Infinity;

    await tapWidget(runtime, LOG_WALK);

    expect(await listStoredLogs(runtime)).toEqual([{ date: "2027-01-11", tier: "bronze" }]);
    expect(listWidgetButtonLabels(runtime)).toEqual(["Bronze logged: Morning walk"]);
  });
});
