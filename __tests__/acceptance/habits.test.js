import { screen } from "@testing-library/react-native";
import { createStandInServices } from "../../dev/createStandInServices";
import { selectRecords } from "../../store/records";
import { listDates, MS_PER_DAY } from "../../utils/dates";
import {
  createHabitFixture,
  createHabitLogFixture,
  createHabitLogFixtures,
} from "../support/fixtures";
import {
  backgroundApp,
  enterText,
  launchApp,
  navigateTo,
  press,
  renderApp,
} from "../support/renderApp";

async function completeOnboardingWithTemplate() {
  await press("Get started");
  await press("Continue");
  await press(/I understand/, "checkbox");
  await press("Continue");
  await press(/^Morning walk/);
  await press("Continue");
  await press("Go to Today");
}

async function logGoldFromCalendar(dates) {
  for (const date of dates) {
    await press("Log a day");
    if (date < "2027-01-01") await press("Previous month");
    await press(new Date(date).toLocaleDateString("en-GB", { dateStyle: "long", timeZone: "UTC" }));
    await press(/^Gold/, "radio");
    await press("Save");
  }
}

test("check 1: a new daily habit with Gold on the last 15 days scores 76 and shows no reset", async () => {
  await launchApp(createStandInServices());
  await completeOnboardingWithTemplate();
  await press(/^Morning walk/);

  await logGoldFromCalendar(listDates("2026-12-28", "2027-01-11"));

  expect(screen.getByRole("img", { name: "Consistency 76 out of 100" })).toBeOnTheScreen();
  expect(screen.queryByText(/reset|streak/i)).toBeNull();
});

test("check 2: a Bronze log adds 1 coin", async () => {
  await renderApp({ collections: { habits: [createHabitFixture()] } });

  await press(/^Bronze/, "radio");

  expect(screen.getByRole("button", { name: "Rewards, 1 coin" })).toBeOnTheScreen();
});

test("check 2: a Bronze log draws today's heatmap cell in the lowest shade", async () => {
  await renderApp({ collections: { habits: [createHabitFixture()] } });

  await press(/^Bronze/, "radio");
  await press(/^Morning walk/);

  // Today is a Monday, so its cell is in the first row of column 52. #B5DAC9 is heatmapBronze.
  expect(screen.UNSAFE_getByProps({ fill: "#B5DAC9" }).props.d).toMatch(/^M888 19[^M]+$/);
});

test("check 3: Gold after Bronze leaves a single gold log", async () => {
  const { store } = await renderApp({
    collections: {
      habits: [createHabitFixture()],
      habitLogs: [createHabitLogFixture({ tier: "bronze" })],
    },
  });

  await press(/^Gold/, "radio");

  expect(selectRecords(store.getState(), "habitLogs")).toMatchObject([
    { date: "2027-01-11", tier: "gold" },
  ]);
});

test("check 4: three skipped days in an illness freeze leave the score at 50", async () => {
  const runtime = await renderApp({
    collections: {
      habits: [createHabitFixture({ startDate: "2026-12-01" })],
      habitLogs: createHabitLogFixtures({
        startDate: "2026-12-01",
        endDate: "2027-01-10",
        tier: "silver",
      }),
    },
  });
  await press(/^Grace mode/);
  await press("Pause for illness");
  await press("Back");

  await backgroundApp(runtime, 3 * MS_PER_DAY);

  expect(screen.getByText(/^Thursday,? 14 January$/)).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: "Consistency 50 out of 100" })).toBeOnTheScreen();
});

test("check 8: an empty location blocks Save and shows the field error", async () => {
  const { store } = await renderApp();
  await navigateTo("/habits/new");
  await press("Start from a template");
  await press(/^Morning walk/);

  await enterText("In", "");
  await press("Save habit");

  expect(screen.getByText("Add where you’ll do it.")).toBeOnTheScreen();
  expect(selectRecords(store.getState(), "habits")).toEqual([]);
});
