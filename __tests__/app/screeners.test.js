import { screen } from "@testing-library/react-native";
import { selectCoinBalance } from "../../store/coinLedger";
import { selectRecords } from "../../store/records";
import { press, relaunchApp, renderApp } from "../support/renderApp";
import { selectAnswers } from "../support/screenerSteps";
import { createScreenerResultFixture } from "../support/therapyFixtures";

const CRISIS_ADVICE = /call your local emergency services now/;
const RETAKE_WARNING = "It has been less than two weeks";
const FIRST_ITEM = "Little interest or pleasure in doing things";
const ONLY_ITEM_9 = [0, 0, 0, 0, 0, 0, 0, 0, 1];

function renderResults(path, results, settings) {
  const screenerResults = results.map(createScreenerResultFixture);
  return renderApp({ path, settings, collections: { screenerResults } });
}

describe("item 9", () => {
  test("a total of 1 from item 9 shows the crisis card before the band", async () => {
    await renderApp({ path: "/screeners/new?type=PHQ9" });

    await selectAnswers(ONLY_ITEM_9);
    await press("See result");

    const [first, second] = screen.getAllByText(/emergency services now|^Minimal$/);
    expect(first).toHaveTextContent(CRISIS_ADVICE);
    expect(second).toHaveTextContent("Minimal");
  });

  test("a severe result with item 9 = 0 has no crisis card", async () => {
    await renderResults("/screeners/result", [{ total: 24 }]);

    expect(screen.getByText("Severe")).toBeOnTheScreen();
    expect(screen.queryByText(CRISIS_ADVICE)).toBeNull();
  });

  test("closing the screener after item 9 above 0 opens the crisis card", async () => {
    await renderApp({ path: "/screeners/new?type=PHQ9" });
    await selectAnswers(ONLY_ITEM_9);

    await press("Close");

    expect(screen.getByText(CRISIS_ADVICE)).toBeOnTheScreen();
  });

  test("the list shows the crisis card for a draft with item 9 above 0 after a relaunch", async () => {
    const runtime = await renderApp({ path: "/screeners/new?type=PHQ9" });
    await selectAnswers(ONLY_ITEM_9);

    await relaunchApp(runtime, { path: "/screeners" });

    expect(screen.getByText(CRISIS_ADVICE)).toBeOnTheScreen();
  });

  test("discarding a draft with item 9 above 0 opens the crisis card", async () => {
    const runtime = await renderApp({ path: "/screeners/new?type=PHQ9" });
    await selectAnswers(ONLY_ITEM_9);
    await relaunchApp(runtime, { path: "/screeners/new?type=PHQ9" });

    await press("Discard draft");

    expect(screen.getByText(CRISIS_ADVICE)).toBeOnTheScreen();
  });
});

describe("retaking", () => {
  test("day 13 shows the warning", async () => {
    await renderResults("/screeners/new?type=PHQ9", [{ at: "2026-12-29T08:00:00.000Z" }]);

    expect(screen.getByText(RETAKE_WARNING)).toBeOnTheScreen();
  });

  test("day 14 starts without a warning, whatever the time of day", async () => {
    await renderResults("/screeners/new?type=PHQ9", [{ at: "2026-12-28T22:00:00.000Z" }]);

    expect(screen.getByText(FIRST_ITEM)).toBeOnTheScreen();
  });

  test("an early retake is allowed after the warning", async () => {
    await renderResults("/screeners/new?type=PHQ9", [{}]);

    await press("Take it anyway");

    expect(screen.getByText(FIRST_ITEM)).toBeOnTheScreen();
  });

  test("a recent PHQ-9 does not warn before a GAD-7", async () => {
    await renderResults("/screeners/new?type=GAD7", [{}]);

    expect(screen.getByText("Feeling nervous, anxious or on edge")).toBeOnTheScreen();
  });
});

describe("answering", () => {
  test("an unanswered item blocks Continue", async () => {
    await renderApp({ path: "/screeners/new?type=PHQ9" });

    await press("Continue");

    expect(screen.getByText("Choose an answer to go on.")).toBeOnTheScreen();
  });

  test("Back returns to the previous item with its answer", async () => {
    await renderApp({ path: "/screeners/new?type=PHQ9" });
    await selectAnswers([3, 0]);

    await press("Back");

    expect(screen.getByRole("radio", { name: "Nearly every day" })).toBeChecked();
  });

  test("a finished GAD-7 earns 5 coins", async () => {
    const { store } = await renderApp({ path: "/screeners/new?type=GAD7" });

    await selectAnswers([1, 1, 1, 1, 1, 1, 1]);
    await press("See result");

    expect(selectCoinBalance(store.getState())).toBe(5);
  });
});

describe("a result", () => {
  const TWO_RESULTS = [{ id: "earlier", total: 17, at: "2026-12-20T09:00:00.000Z" }, { total: 11 }];

  test("shows the change since last time", async () => {
    await renderResults("/screeners/result", TWO_RESULTS);

    expect(screen.getByText("6 points lower than last time")).toBeOnTheScreen();
    expect(screen.getByText("That is more than normal variation.")).toBeOnTheScreen();
  });

  test("shows the next date", async () => {
    await renderResults("/screeners/result", [{}]);

    expect(screen.getByText("Next one from 25 January 2027")).toBeOnTheScreen();
  });

  test("suggests a doctor or therapist from the moderate band", async () => {
    await renderResults("/screeners/result", [{ total: 10 }]);

    expect(screen.getByText(/talking to a doctor or therapist/)).toBeOnTheScreen();
  });

  test("keeps only the band's words when scores are hidden", async () => {
    await renderResults("/screeners/result", TWO_RESULTS, { areScoresHidden: true });

    expect(screen.getByText("Moderate")).toBeOnTheScreen();
    expect(screen.queryByText(/^11$|points|10–14/)).toBeNull();
  });

  test("has no total or chart in the list when scores are hidden", async () => {
    await renderResults("/screeners", TWO_RESULTS, { areScoresHidden: true });

    expect(screen.getByText("Moderate")).toBeOnTheScreen();
    expect(screen.queryByText(/^11$|^From 17/)).toBeNull();
  });

  test("is scored again after an edit, and pays no more coins", async () => {
    const { store } = await renderResults("/screeners/result", [{ total: 7 }]);

    await press("Edit");
    await selectAnswers([0]);
    await press("Save");

    expect(selectRecords(store.getState(), "screenerResults")).toMatchObject([
      { total: 4, band: "minimal" },
    ]);
    expect(selectCoinBalance(store.getState())).toBe(5);
  });

  test("returns its coins when it is deleted", async () => {
    const { store } = await renderResults("/screeners/result", [{}]);

    await press("Delete result");
    await press("Delete");

    expect(selectCoinBalance(store.getState())).toBe(0);
  });
});
