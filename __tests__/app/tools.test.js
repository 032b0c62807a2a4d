import { act, screen } from "@testing-library/react-native";
import { selectRecords } from "../../store/records";
import { startTimer } from "../../store/timers";
import { DEFAULT_NOW } from "../support/clock";
import { advanceClock, enterText, press, relaunchApp, renderApp } from "../support/renderApp";
import { createThoughtRecordFixture } from "../support/therapyFixtures";

const CRISIS_ADVICE = /call your local emergency services now/;

describe("the Tools tab", () => {
  test("opens the crisis card from its header", async () => {
    await renderApp({ path: "/tools" });

    await press("Get help now");

    expect(screen.getByText(CRISIS_ADVICE)).toBeOnTheScreen();
  });

  test("says when the last thought record was written", async () => {
    const thoughtRecords = [createThoughtRecordFixture({ at: "2027-01-10T19:00:00.000Z" })];
    await renderApp({ path: "/tools", collections: { thoughtRecords } });

    expect(screen.getByText("Last one yesterday")).toBeOnTheScreen();
  });

  test("counts down a running calming timer", async () => {
    const { store } = await renderApp({ path: "/tools" });

    await act(() => startTimer(store, { kind: "urge", durationMs: 300_000 }));
    await advanceClock(1000);

    expect(
      screen.getByRole("button", { name: "Back to urge surfing, 4:59 left" }),
    ).toBeOnTheScreen();
  });
});

describe("a functional analysis", () => {
  const ANALYSIS = {
    id: "door",
    at: DEFAULT_NOW,
    trigger: "Closing the door",
    compulsion: "Checking",
    shortTermRelief: "Quiet",
    longTermCost: "Late",
  };
  const renderAnalysis = () =>
    renderApp({ path: "/analyses/door", collections: { functionalAnalyses: [ANALYSIS] } });

  test("is saved from its four steps", async () => {
    const { store } = await renderApp({ path: "/analyses/new" });

    await enterText("What set it off?", "Closing the door");
    await press("Continue");
    await enterText("What did you feel you had to do?", "Checking");
    await press("Continue");
    await enterText("What relief did it bring?", "Quiet");
    await press("Continue");
    await enterText("What does it cost you over time?", "Late");
    await press("Save");

    expect(selectRecords(store.getState(), "functionalAnalyses")).toMatchObject([
      { ...ANALYSIS, id: expect.any(String) },
    ]);
  });

  test("adds its trigger to the ladder in one tap", async () => {
    const { store } = await renderAnalysis();

    await press("Add the trigger to my ladder");

    expect(selectRecords(store.getState(), "ladderItems")).toMatchObject([
      { text: "Closing the door", anticipatedSuds: 50, done: false },
    ]);
  });

  test("keeps its link to the ladder after an edit", async () => {
    await renderAnalysis();
    await press("Add the trigger to my ladder");

    await press("Edit");
    await press("Save");

    expect(screen.getByText("The trigger is on your ladder")).toBeOnTheScreen();
  });
});

describe("the relapse plan", () => {
  const PLAN = {
    green: ["Choir"],
    redActions: ["Book the doctor"],
    contacts: [{ name: "Sam", phoneNumber: "07700 900123" }],
    updatedAt: DEFAULT_NOW,
  };

  async function renderRedTier() {
    const runtime = await renderApp({ path: "/relapse", relapsePlan: PLAN });
    await press(/^Red/, "radio");
    return runtime;
  }

  test("saves a suggestion and the user's own entry", async () => {
    const { store } = await renderApp({ path: "/relapse/edit" });

    await press("A walk most days", "checkbox");
    await press("Add your own");
    await enterText("Your own entry 1", "Choir");
    await press("Save");

    expect(store.getState().relapsePlan.green).toEqual(["A walk most days", "Choir"]);
  });

  test("keeps a half-typed entry after a relaunch", async () => {
    const runtime = await renderApp({ path: "/relapse/edit" });
    await press("Add your own");
    await enterText("Your own entry 1", "Cho");

    await relaunchApp(runtime, { path: "/relapse/edit" });

    expect(screen.getByDisplayValue("Cho")).toBeOnTheScreen();
  });

  test("does not save a contact whose number has no digits", async () => {
    const { store } = await renderApp({ path: "/relapse/edit?section=contacts" });

    await press("Add a person");
    await enterText("Name", "Sam");
    await enterText("Phone number", "ask Mum");
    await press("Save");

    expect(screen.getByText("Add a phone number, in digits.")).toBeOnTheScreen();
    expect(store.getState().relapsePlan).toBeNull();
  });

  test("removes a contact and keeps the other lists", async () => {
    const { store } = await renderApp({
      path: "/relapse/edit?section=contacts",
      relapsePlan: PLAN,
    });

    await press("Remove this person");
    await press("Save");

    expect(store.getState().relapsePlan).toMatchObject({ green: ["Choir"], contacts: [] });
  });

  test("shows the actions and the crisis card on Red", async () => {
    await renderRedTier();

    expect(screen.getByText("Book the doctor")).toBeOnTheScreen();
    expect(screen.getByText(CRISIS_ADVICE)).toBeOnTheScreen();
  });

  test("calls a contact in one tap", async () => {
    const { services } = await renderRedTier();

    await press("Call Sam");

    expect(services.links.openedUrls).toEqual(["tel:07700900123"]);
  });

  test("keeps the number readable when the device cannot call", async () => {
    const { services } = await renderRedTier();
    services.links.canOpenUrls = false;

    await press("Call Sam");

    expect(screen.getByText(/couldn’t start the call/)).toBeOnTheScreen();
    expect(screen.getByText("07700 900123")).toBeOnTheScreen();
  });

  test("returns to its first-use state when it is deleted", async () => {
    await renderApp({ path: "/relapse", relapsePlan: PLAN });

    await press("Delete plan");
    await press("Delete");

    expect(screen.getByRole("button", { name: "Make my plan" })).toBeOnTheScreen();
  });
});
