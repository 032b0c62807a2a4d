import { screen } from "@testing-library/react-native";
import { selectRecords } from "../../store/records";
import { MS_PER_DAY } from "../../utils/dates";
import { backgroundApp, enterText, press, relaunchApp, renderApp } from "../support/renderApp";

const REFLECTION = {
  id: "reflection",
  date: "2027-01-10",
  prompt: "How is the garden?",
  answer: "Frosty",
  createdAt: "2027-01-10T20:00:00.000Z",
};
const CUSTOM_PROMPT = { id: "garden", text: "How is the garden?" };

describe("check-in", () => {
  test("a second mood on the same day replaces the first", async () => {
    const { store } = await renderApp();

    await press("Low", "radio");
    await press("Good", "radio");

    expect(selectRecords(store.getState(), "checkIns")).toMatchObject([
      { date: "2027-01-11", mood: 4 },
    ]);
  });

  test("pressing the selected mood removes the check-in", async () => {
    const { store } = await renderApp();

    await press("Low", "radio");
    await press("Low", "radio");

    expect(selectRecords(store.getState(), "checkIns")).toEqual([]);
  });

  test("the next day starts with no mood selected", async () => {
    const runtime = await renderApp();
    await press("Low", "radio");

    await backgroundApp(runtime, MS_PER_DAY);

    expect(screen.getByRole("radio", { name: "Low" })).not.toBeChecked();
  });
});

describe("reflections", () => {
  test("an answer on Today is saved with its prompt and date", async () => {
    const { store } = await renderApp();

    await press(/^Today’s reflection/);
    await enterText("Your answer", "A jigsaw");
    await press("Save");

    expect(selectRecords(store.getState(), "reflections")).toMatchObject([
      { date: "2027-01-11", prompt: "What can wait until another day?", answer: "A jigsaw" },
    ]);
  });

  test("an empty answer shows a field error", async () => {
    await renderApp();

    await press(/^Today’s reflection/);
    await press("Save");

    expect(screen.getByText("Add a few words here.")).toBeOnTheScreen();
  });

  test("Another prompt replaces today's prompt in the sheet", async () => {
    await renderApp({ path: "/reflections" });
    await press("Write a reflection");

    await press("Another prompt");

    expect(screen.getByText("Which people or places make good choices easier?")).toBeOnTheScreen();
  });

  test("closing the sheet with no answer leaves no draft", async () => {
    const { store } = await renderApp();
    await press(/^Today’s reflection/);
    await press("Another prompt");

    await press("Close");

    expect(selectRecords(store.getState(), "drafts")).toEqual([]);
  });

  test("an unsaved answer survives a relaunch", async () => {
    const runtime = await renderApp();
    await press(/^Today’s reflection/);
    await enterText("Your answer", "Half a thought");

    await relaunchApp(runtime);
    await press(/^Today’s reflection/);

    expect(screen.getByLabelText("Your answer")).toHaveDisplayValue("Half a thought");
  });

  test("editing an answer keeps its date and prompt", async () => {
    const { store } = await renderApp({
      path: "/reflections",
      collections: { reflections: [REFLECTION] },
    });

    await press(/Frosty/);
    await enterText("Your answer", "Thawing");
    await press("Save");

    expect(selectRecords(store.getState(), "reflections")).toEqual([
      { ...REFLECTION, answer: "Thawing" },
    ]);
  });

  test("deleting the only reflection shows the empty state", async () => {
    await renderApp({ path: "/reflections", collections: { reflections: [REFLECTION] } });

    await press(/Frosty/);
    await press("Delete reflection");
    await press("Delete");

    expect(screen.getByText("One question a day")).toBeOnTheScreen();
  });
});

describe("custom prompts", () => {
  test("a new prompt can be answered at once", async () => {
    const { store } = await renderApp({ path: "/reflections/prompts" });
    await press("Add a prompt");
    await enterText("Your question", "How is the garden?");
    await press("Save");

    await press(/^Answer now/);
    await enterText("Your answer", "Frosty");
    await press("Save");

    expect(selectRecords(store.getState(), "reflections")).toMatchObject([
      { prompt: "How is the garden?", answer: "Frosty" },
    ]);
  });

  test("deleting a prompt keeps its answers", async () => {
    const { store } = await renderApp({
      path: "/reflections/prompts",
      collections: { reflections: [REFLECTION], customPrompts: [CUSTOM_PROMPT] },
    });

    await press(/^Edit/);
    await press("Delete prompt");
    await press("Delete");

    expect(screen.getByText("Ask yourself something")).toBeOnTheScreen();
    expect(selectRecords(store.getState(), "reflections")).toEqual([REFLECTION]);
  });
});
