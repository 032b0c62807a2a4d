import { screen } from "@testing-library/react-native";
import { selectCoinBalance } from "../../store/coinLedger";
import { selectRecords } from "../../store/records";
import { enterText, press, relaunchApp, renderApp, setSlider } from "../support/renderApp";
import { createThoughtRecordFixture } from "../support/therapyFixtures";

const OBSESSION_NOTICE = /arguing with an obsession/;

async function answerUpToReframe() {
  await enterText("What happened?", "No reply");
  await press("Continue");
  await enterText("What went through your mind?", "They are angry");
  await press("Continue");
  await press("Anxious", "radio");
  await setSlider("How strong was it?", 80);
  await press("Continue");
  await press(/^Magnifying/, "radio");
  await press("Continue");
}

async function completeRecord() {
  await answerUpToReframe();
  await enterText("What is a fairer way to see it?", "They may be busy");
  await press("Continue");
  await setSlider("Anxious", 40);
  await press("Save");
}

function renderSavedRecord(overrides) {
  return renderApp({
    path: "/thoughts/reply",
    collections: { thoughtRecords: [createThoughtRecordFixture(overrides)] },
  });
}

test("the six steps save one record", async () => {
  const { store } = await renderApp({ path: "/thoughts/new" });

  await completeRecord();

  expect(selectRecords(store.getState(), "thoughtRecords")).toMatchObject([
    {
      situation: "No reply",
      thought: "They are angry",
      emotionName: "Anxious",
      emotionBefore: 80,
      distortion: "magnifying",
      reframe: "They may be busy",
      emotionAfter: 40,
    },
  ]);
});

test("saving a record earns 10 coins", async () => {
  const { store } = await renderApp({ path: "/thoughts/new" });

  await completeRecord();

  expect(selectCoinBalance(store.getState())).toBe(10);
  expect(screen.getByText("Saved · +10 coins")).toBeOnTheScreen();
});

test("with scores hidden, saving a record does not mention coins", async () => {
  await renderApp({ path: "/thoughts/new", settings: { areScoresHidden: true } });

  await completeRecord();

  expect(screen.getByText("Saved")).toBeOnTheScreen();
  expect(screen.queryByText(/coin/)).toBeNull();
});

test("an empty answer blocks Continue and shows the field error", async () => {
  await renderApp({ path: "/thoughts/new" });

  await press("Continue");

  expect(screen.getByText("Add a few words here.")).toBeOnTheScreen();
});

test("the reframe step asks the questions of the chosen distortion", async () => {
  await renderApp({ path: "/thoughts/new" });

  await answerUpToReframe();

  expect(screen.getByText("How much will this matter in a year?")).toBeOnTheScreen();
});

test("a draft reopens on its last answered step after a relaunch", async () => {
  const runtime = await renderApp({ path: "/thoughts/new" });
  await answerUpToReframe();
  await enterText("What is a fairer way to see it?", "They may");

  await relaunchApp(runtime, { path: "/thoughts/new" });

  expect(screen.getByDisplayValue("They may")).toBeOnTheScreen();
});

test("a rating that did not fall is described without judgement", async () => {
  await renderSavedRecord({ emotionAfter: 80 });

  expect(screen.getByText(/Noticing the thought is the practice/)).toBeOnTheScreen();
});

test("an edit changes the record and pays no more coins", async () => {
  const { store } = await renderSavedRecord();

  await press("Edit");
  await enterText("What happened?", "No reply all day");
  await press("Save");

  expect(screen.getByText("No reply all day")).toBeOnTheScreen();
  expect(selectCoinBalance(store.getState())).toBe(10);
});

test("deleting a record reverses its coins", async () => {
  const { store } = await renderSavedRecord();

  await press("Delete record");
  await press("Delete");

  expect(selectCoinBalance(store.getState())).toBe(0);
});

test("the search leaves only the matching records", async () => {
  const thoughtRecords = [
    createThoughtRecordFixture(),
    createThoughtRecordFixture({ id: "meeting", thought: "I ruined the meeting" }),
  ];
  await renderApp({ path: "/thoughts", collections: { thoughtRecords } });

  await enterText("Search your records", "meeting");

  expect(screen.getByText("I ruined the meeting")).toBeOnTheScreen();
  expect(screen.queryByText("They must be angry")).toBeNull();
});

test("the obsession notice appears once with OCD as a focus area", async () => {
  const runtime = await renderApp({ path: "/thoughts/new", settings: { focusAreas: ["ocd"] } });
  expect(screen.getByText(OBSESSION_NOTICE)).toBeOnTheScreen();

  await relaunchApp(runtime, { path: "/thoughts/new" });

  expect(screen.queryByText(OBSESSION_NOTICE)).toBeNull();
});

test("the obsession notice does not appear for another focus area", async () => {
  await renderApp({ path: "/thoughts/new", settings: { focusAreas: ["anxiety"] } });

  expect(screen.queryByText(OBSESSION_NOTICE)).toBeNull();
});
