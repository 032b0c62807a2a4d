import { screen } from "@testing-library/react-native";
import * as insightsModule from "../../store/insights";
import { createHabitFixture, createHabitLogFixture } from "../support/fixtures";
import { createCheckInFixtures, createNightFixtures, MOODS } from "../support/insightsFixtures";
import { press, renderApp } from "../support/renderApp";

const CORRELATED_RECORDS = {
  checkIns: createCheckInFixtures(MOODS),
  sleepEntries: createNightFixtures(MOODS),
};
const VOTE_RECORDS = {
  habits: [createHabitFixture({ identity: "A runner" })],
  habitLogs: ["2026-12-30", "2026-12-31", "2027-01-10"].map((date) =>
    createHabitLogFixture({ date }),
  ),
};
const SCORES_HIDDEN = { areScoresHidden: true };

function renderInsights(collections, settings) {
  return renderApp({ path: "/insights", collections, settings });
}

afterEach(() => jest.restoreAllMocks());

test("with no records, the tab says how to start", async () => {
  await renderInsights({});

  expect(screen.getByText("Your patterns will show here")).toBeOnTheScreen();
});

test("a significant correlation is stated in one sentence", async () => {
  await renderInsights(CORRELATED_RECORDS);

  expect(
    screen.getByText("Your mood tended to be higher after nights with more sleep."),
  ).toBeOnTheScreen();
});

test("a negative correlation is stated as lower", async () => {
  await renderInsights({
    ...CORRELATED_RECORDS,
    checkIns: createCheckInFixtures(MOODS.map((mood) => 6 - mood)),
  });

  expect(screen.getByText(/^Your mood tended to be lower/)).toBeOnTheScreen();
});

test("a result gives its paired days and claims no cause", async () => {
  await renderInsights(CORRELATED_RECORDS);

  expect(
    screen.getByText("A strong link over 10 days. A link doesn’t show that one causes the other."),
  ).toBeOnTheScreen();
});

test("Next day leaves nine pairs, so the card asks for one more day", async () => {
  await renderInsights(CORRELATED_RECORDS);

  await press("Next day", "radio");

  expect(screen.getByText(/^After 1 more day with both/)).toBeOnTheScreen();
});

test("a constant series is named in place of a result", async () => {
  await renderInsights({
    ...CORRELATED_RECORDS,
    checkIns: createCheckInFixtures(MOODS.map(() => 3)),
  });

  expect(screen.getByText("“Mood” was the same on each of these days.")).toBeOnTheScreen();
});

test("selecting the series of the other picker swaps the two", async () => {
  await renderInsights(CORRELATED_RECORDS);

  await press("Compare: Hours asleep");
  await press(/^Mood/, "radio");

  expect(
    screen.getByText("You tended to sleep longer before days with a better mood."),
  ).toBeOnTheScreen();
});

test("Previous month shows that month's votes", async () => {
  await renderInsights(VOTE_RECORDS);

  await press("Previous month");

  expect(screen.getByRole("img", { name: "A runner: 2 votes" })).toBeOnTheScreen();
});

test("Previous week shows that week's review", async () => {
  await renderInsights(VOTE_RECORDS);

  await press("Previous week");

  expect(screen.getByText("You made time for “Morning walk” on 2 days.")).toBeOnTheScreen();
});

test("areScoresHidden removes the coefficient", async () => {
  await renderInsights(CORRELATED_RECORDS, SCORES_HIDDEN);

  expect(screen.queryByText(/^r = /)).toBeNull();
});

test("areScoresHidden removes sleep efficiency from the picker", async () => {
  await renderInsights(CORRELATED_RECORDS, SCORES_HIDDEN);

  await press("Compare: Hours asleep");

  expect(screen.queryByRole("radio", { name: /^Sleep efficiency/ })).toBeNull();
});

test("areScoresHidden lists an identity without its vote count", async () => {
  await renderInsights(VOTE_RECORDS, SCORES_HIDDEN);

  expect(screen.getByText("A runner")).toBeOnTheScreen();
  expect(screen.queryByRole("img", { name: /vote/ })).toBeNull();
});

test("areScoresHidden keeps a screener's band and removes its total", async () => {
  const result = { id: "result", type: "GAD7", answers: [2, 2, 2, 2, 2, 2, 1], total: 13 };
  await renderInsights(
    { screenerResults: [{ ...result, band: "moderate", at: "2027-01-10T10:00:00.000Z" }] },
    SCORES_HIDDEN,
  );

  expect(screen.getByText("Latest result: Moderate")).toBeOnTheScreen();
  expect(screen.queryByText(/13/)).toBeNull();
});

test("a habit logged on Today does not call deriveInsights while the tab is hidden", async () => {
  await renderInsights(VOTE_RECORDS);
  await press("Today", "tab");
  const deriveSpy = jest.spyOn(insightsModule, "deriveInsights");

  await press(/^Gold/, "radio");

  expect(deriveSpy).not.toHaveBeenCalled();
});

test("a habit logged on Today is counted on returning to the tab", async () => {
  await renderInsights(VOTE_RECORDS);
  await press("Today", "tab");

  await press(/^Gold/, "radio");
  await press("Insights", "tab");

  expect(screen.getByRole("img", { name: "A runner: 2 votes" })).toBeOnTheScreen();
});
