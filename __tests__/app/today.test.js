import { fireEvent, screen } from "@testing-library/react-native";
import * as habitHistory from "../../domain/habits/history";
import { selectRecords } from "../../store/records";
import { createTestServices } from "../support/createTestRuntime";
import { createHabitFixture, createHabitLogFixture } from "../support/fixtures";
import {
  advanceClock,
  backgroundApp,
  launchApp,
  press,
  relaunchApp,
  renderApp,
} from "../support/renderApp";

const collections = { habits: [createHabitFixture({ startDate: "2027-01-10" })] };

const listLogs = ({ store }) => selectRecords(store.getState(), "habitLogs");

afterEach(() => jest.restoreAllMocks());

describe("logging", () => {
  test("an empty Today offers the first habit", async () => {
    await renderApp();

    expect(screen.getByRole("button", { name: "Add your first habit" })).toBeOnTheScreen();
  });

  test("ten fast taps make one log", async () => {
    const runtime = await renderApp({ collections });
    const button = screen.getByRole("radio", { name: /^Bronze/ });

    Array.from({ length: 10 }).forEach(() => fireEvent.press(button));
    await advanceClock();

    expect(listLogs(runtime)).toHaveLength(1);
  });

  test("a log plays one haptic", async () => {
    const { services } = await renderApp({ collections });

    await press(/^Silver/, "radio");

    expect(services.haptics.playedHaptics).toEqual(["impact"]);
  });

  test("a log survives a relaunch", async () => {
    const runtime = await renderApp({ collections });
    await press(/^Silver/, "radio");

    await relaunchApp(runtime);

    expect(screen.getByRole("radio", { name: /^Silver/ })).toBeChecked();
  });

  test("Undo returns an upgraded log to its previous tier", async () => {
    const runtime = await renderApp({
      collections: { ...collections, habitLogs: [createHabitLogFixture({ tier: "bronze" })] },
    });
    await press(/^Gold/, "radio");

    await press("Undo");

    expect(listLogs(runtime)).toMatchObject([{ tier: "bronze" }]);
  });

  test("the day strip logs a forgotten day", async () => {
    const runtime = await renderApp({ collections });

    await press(/^Sunday,? 10 January/, "radio");
    await press(/^Gold/, "radio");

    expect(listLogs(runtime)).toMatchObject([{ date: "2027-01-10" }]);
  });

  test("a habit that is not scheduled today can be logged on request", async () => {
    const runtime = await renderApp({
      collections: { habits: [createHabitFixture({ scheduleDays: [3] })] },
    });

    await press("Log anyway: Morning walk");
    await press(/^Bronze/, "radio");

    expect(listLogs(runtime)).toMatchObject([{ date: "2027-01-11" }]);
  });

  test("a tap renders only the card of its habit", async () => {
    await renderApp({
      collections: {
        habits: [createHabitFixture(), createHabitFixture({ id: "read", name: "Read" })],
      },
    });
    // Each render of a card lists the levels of its day dots once.
    const listDayLevels = jest.spyOn(habitHistory, "listDayLevels");

    await press(/^Gold.*Read$/, "radio");

    expect(listDayLevels.mock.calls.map(([{ habit }]) => habit.id)).toEqual(["read"]);
  });
});

describe("the date", () => {
  test("rolls over at midnight with Today open", async () => {
    await renderApp({ collections, now: "2027-01-11T23:59:30Z" });

    await advanceClock(31_000);

    expect(screen.getByText(/^Tuesday,? 12 January$/)).toBeOnTheScreen();
  });

  test("goes back a day after flying eight hours west, and the earlier log keeps its date", async () => {
    const runtime = await renderApp({
      collections,
      now: "2027-01-12T01:00:00Z",
      timeZone: "Europe/London",
    });
    await press(/^Bronze/, "radio");

    runtime.services.clock.timeZone = "America/Los_Angeles";
    await backgroundApp(runtime);
    await press(/^Gold/, "radio");

    expect(listLogs(runtime)).toMatchObject([
      { date: "2027-01-11", tier: "gold" },
      { date: "2027-01-12", tier: "bronze" },
    ]);
  });
});

describe("notices", () => {
  test("a welcome appears after some days away", async () => {
    await renderApp({ collections: { habits: [createHabitFixture({ startDate: "2027-01-01" })] } });

    expect(screen.getByText("Welcome back. Bronze is enough today.")).toBeOnTheScreen();
  });

  test("the grace banner ends the freeze in one tap", async () => {
    const graceFreezes = [{ id: "freeze", reason: "illness", startDate: "2027-01-08" }];
    const { store } = await renderApp({ collections: { ...collections, graceFreezes } });

    await press("End grace mode");

    expect(selectRecords(store.getState(), "graceFreezes")).toMatchObject([
      { endDate: "2027-01-10" },
    ]);
  });

  test("hidden scores remove the score and the coin balance", async () => {
    await renderApp({ collections, settings: { areScoresHidden: true } });

    expect(screen.queryByLabelText(/Consistency|coin/)).toBeNull();
  });
});

describe("storage faults", () => {
  test("a failed write shows a toast", async () => {
    const { services } = await renderApp({ collections });
    services.keyValueStorage.remainingWriteCount = 0;

    await press(/^Gold/, "radio");

    expect(screen.getByText(/^That isn’t saved yet/)).toBeOnTheScreen();
  });

  test("a failed write is retried on foreground", async () => {
    const runtime = await renderApp({ collections });
    runtime.services.keyValueStorage.remainingWriteCount = 0;
    await press(/^Gold/, "radio");
    runtime.services.keyValueStorage.remainingWriteCount = Infinity;

    await backgroundApp(runtime);

    expect(listLogs(await relaunchApp(runtime))).toHaveLength(1);
  });

  test("a value that was set aside is reported", async () => {
    const services = await createTestServices({ collections });
    const { valueByKey } = services.keyValueStorage;
    valueByKey.set(
      [...valueByKey.keys()].find((key) => key.includes(":habits:")),
      "not JSON",
    );

    await launchApp(services);

    expect(screen.getByText(/^1 damaged item was set aside/)).toBeOnTheScreen();
  });

  test("a newer format version asks for an update", async () => {
    const services = await createTestServices({ collections });
    services.keyValueStorage.valueByKey.set("cairnwell:manifest", '{"formatVersion":2}');

    await launchApp(services);

    expect(screen.getByText("Cairnwell needs an update")).toBeOnTheScreen();
  });
});
