import { screen } from "@testing-library/react-native";
import { createStandInServices } from "../../dev/createStandInServices";
import { selectActiveHabits } from "../../store/habits";
import { selectRecords } from "../../store/records";
import { createHabitFixture, createHabitLogFixture } from "../support/fixtures";
import {
  enterText,
  launchApp,
  navigateTo,
  pickTime,
  press,
  relaunchApp,
  renderApp,
} from "../support/renderApp";

const collections = {
  habits: [createHabitFixture({ identity: "A walker", startDate: "2027-01-08" })],
  habitLogs: [
    createHabitLogFixture({ date: "2027-01-08" }),
    createHabitLogFixture({ date: "2027-01-10" }),
  ],
};

const listRecords = ({ store }, name) => selectRecords(store.getState(), name);

describe("onboarding", () => {
  test("does not go past the notice until it is acknowledged", async () => {
    await launchApp(createStandInServices());
    await press("Get started");
    await press("Continue");

    await press("Continue");

    expect(screen.getByText("Tick the box above to go on.")).toBeOnTheScreen();
  });

  test("switches language at once", async () => {
    await launchApp(createStandInServices());

    await press("Language, English");
    await press("Deutsch", "radio");

    expect(screen.getByRole("button", { name: "Los geht’s" })).toBeOnTheScreen();
  });

  test("is shown in place of a deep link", async () => {
    await launchApp(createStandInServices(), "/habits/new");

    expect(screen.getByRole("button", { name: "Get started" })).toBeOnTheScreen();
  });

  test("schedules the daily reminder at the chosen time once permission is given", async () => {
    const { services } = await launchApp(createStandInServices());
    await press("Get started");
    await press("Continue");
    await press(/I understand/, "checkbox");
    await press("Continue");
    await press("Start without a habit");

    await press("Daily reminder", "switch");
    await press("Allow notifications");
    await pickTime(/^Reminder time/, "08:15");
    await press("Go to Today");

    expect([...services.notifications.scheduledById.values()]).toMatchObject([
      { trigger: { type: "daily", hour: 8, minute: 15 } },
    ]);
  });
});

describe("habit editor", () => {
  test("saves a habit from a template", async () => {
    await renderApp({ path: "/habits/new" });

    await press("Start from a template");
    await press(/^Read a book/);
    await press("Save habit");

    expect(screen.getByRole("radio", { name: "Bronze: One page, Read a book" })).toBeOnTheScreen();
  });

  test("keeps a draft through a relaunch", async () => {
    const runtime = await renderApp({ path: "/habits/new" });
    await enterText("Habit name", "Water the plants");

    await relaunchApp(runtime, { path: "/habits/new" });

    expect(screen.getByLabelText("Habit name")).toHaveDisplayValue("Water the plants");
  });

  test("keeps a template choice as a draft", async () => {
    const runtime = await renderApp({ path: "/habits/new" });
    await press("Start from a template");
    await press(/^Read a book/);

    await relaunchApp(runtime, { path: "/habits/new" });

    expect(screen.getByLabelText("Habit name")).toHaveDisplayValue("Read a book");
  });

  test("leaves no draft after a save", async () => {
    const runtime = await renderApp({ collections, path: "/habits/walk/edit" });
    await enterText("Habit name", "Evening walk");

    await press("Save habit");

    expect(listRecords(runtime, "drafts")).toEqual([]);
  });

  test("reports a name of 81 characters at once", async () => {
    await renderApp({ path: "/habits/new" });

    await enterText("Habit name", "a".repeat(81));

    expect(screen.getByText("Keep this to 80 characters.")).toBeOnTheScreen();
  });

  test("requires at least one day", async () => {
    await renderApp({
      collections: { habits: [createHabitFixture({ scheduleDays: [1] })] },
      path: "/habits/walk/edit",
    });

    await press("Monday", "checkbox");

    expect(screen.getByText("Choose at least one day.")).toBeOnTheScreen();
  });

  test("refuses a 101st active habit", async () => {
    const habits = Array.from({ length: 100 }, (_, index) =>
      createHabitFixture({ id: `habit-${index}` }),
    );
    await renderApp({ collections: { habits } });

    await press("Add a habit");

    expect(screen.getByText(/^You can have 100 active habits/)).toBeOnTheScreen();
  });

  test("deletes a habit with its logs after confirmation", async () => {
    const runtime = await renderApp({ collections, path: "/habits/walk/edit" });

    await press("Delete habit");
    await press("Delete");

    expect([...listRecords(runtime, "habits"), ...listRecords(runtime, "habitLogs")]).toEqual([]);
  });

  test("offers Archive in place of Delete", async () => {
    const runtime = await renderApp({ collections, path: "/habits/walk/edit" });

    await press("Delete habit");
    await press("Archive instead");

    expect(listRecords(runtime, "habits")).toMatchObject([{ archived: true }]);
  });
});

describe("habit detail", () => {
  test("reads the anchor back in German word order", async () => {
    const habit = createHabitFixture({
      anchor: "gegessen habe",
      microHabit: "lesen",
      location: "im Bett",
    });

    await renderApp({
      collections: { habits: [habit] },
      settings: { locale: "de" },
      path: "/habits/walk",
    });

    expect(
      screen.getByText("Nachdem ich gegessen habe, werde ich im Bett lesen."),
    ).toBeOnTheScreen();
  });

  test("shows the chain, votes and comebacks", async () => {
    await renderApp({ collections, path: "/habits/walk" });

    expect(screen.root).toHaveTextContent(/2days in chain2January votes1comeback/);
  });

  test("the history editor downgrades a log and adds a note", async () => {
    await renderApp({ collections, path: "/habits/walk" });

    await press("Yesterday · Gold");
    await press(/^Bronze/, "radio");
    await enterText("Note (optional)", "Raining");
    await press("Save");

    expect(screen.getByRole("button", { name: "Yesterday · Bronze, Raining" })).toBeOnTheScreen();
  });

  test("the history editor deletes a log after confirmation", async () => {
    const runtime = await renderApp({ collections, path: "/habits/walk" });

    await press("Yesterday · Gold");
    await press("Delete log");
    await press("Delete");

    expect(listRecords(runtime, "habitLogs")).toMatchObject([{ date: "2027-01-08" }]);
  });

  test("the calendar disables tomorrow", async () => {
    await renderApp({ collections, path: "/habits/walk" });

    await press("Log a day");

    expect(screen.getByRole("button", { name: "12 January 2027" })).toBeDisabled();
  });
});

describe("organising habits", () => {
  test("moves a habit up", async () => {
    const habits = [
      createHabitFixture(),
      createHabitFixture({ id: "read", name: "Read", order: 1 }),
    ];
    const { store } = await renderApp({ collections: { habits }, path: "/habits/manage" });

    await press("Move Read up");

    expect(selectActiveHabits(store.getState()).map((habit) => habit.id)).toEqual(["read", "walk"]);
  });

  test("restores an archived habit to Today", async () => {
    await renderApp({ collections: { habits: [createHabitFixture({ archived: true })] } });
    await navigateTo("/habits/manage");

    await press("Restore Morning walk");
    await press("Back");

    expect(screen.getByRole("radio", { name: /^Bronze/ })).toBeOnTheScreen();
  });
});
