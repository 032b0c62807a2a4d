import { fireEvent, screen } from "@testing-library/react-native";
import { LESSON_IDS } from "../../constants/lessons";
import { resources } from "../../locales/resources";
import { advanceClock, navigateTo, press, relaunchApp, renderApp } from "../support/renderApp";

async function scrollToEnd() {
  fireEvent(screen.getByText("Key points"), "endReached");
  await advanceClock();
}

describe("the Learn list", () => {
  test("shows the reading time of all 18 lessons", async () => {
    await renderApp({ path: "/learn" });

    expect(screen.getAllByRole("button", { name: /, 3 min read$/ })).toHaveLength(18);
  });

  test("starts with the lesson of the focus area", async () => {
    await renderApp({ path: "/learn", settings: { focusAreas: ["insomnia"] } });

    expect(screen.getByRole("button", { name: /^Start here · 3 min, CBT-I/ })).toBeOnTheScreen();
    expect(screen.getByText("For you · Insomnia")).toBeOnTheScreen();
  });

  test("does not count an unknown lesson id as read", async () => {
    await renderApp({ path: "/learn", settings: { readLessonIds: ["cbt", "removed"] } });

    expect(screen.getByText("1 of 18 lessons read")).toBeOnTheScreen();
  });

  test("says so when every lesson is read", async () => {
    await renderApp({ path: "/learn", settings: { readLessonIds: LESSON_IDS } });

    expect(screen.getByText("You’ve read them all")).toBeOnTheScreen();
  });
});

describe("the reader", () => {
  test.each(LESSON_IDS)("renders the example of %s", async (lessonId) => {
    await renderApp({ path: `/lessons/${lessonId}` });

    expect(screen.getByText(resources.en.lessonTexts[lessonId].example)).toBeOnTheScreen();
  });

  test("leaves a lesson unread when it is only opened", async () => {
    await renderApp({ path: "/learn" });
    await press(/^Regular eating/);

    await press("Back");

    expect(screen.getByRole("button", { name: "Regular eating, 3 min read" })).toBeOnTheScreen();
  });

  test("keeps a lesson read after a scroll to its end and a relaunch", async () => {
    const runtime = await renderApp({ path: "/lessons/regularEating" });
    await scrollToEnd();

    await relaunchApp(runtime, { path: "/learn" });

    expect(
      screen.getByRole("button", { name: "Regular eating, Finished · 3 min" }),
    ).toBeOnTheScreen();
  });

  test("opens the lesson's tool", async () => {
    await renderApp({ path: "/lessons/microHabits" });

    await press("Build a micro-habit");

    expect(screen.getByText("New habit")).toBeOnTheScreen();
  });

  test("opens the diary that the lesson's route names", async () => {
    await renderApp({ path: "/learn" });
    await press(/^Pacing and boom-and-bust/);

    await press("Open the pacing log");

    expect(
      screen.getByRole("button", { name: /^Pacing and boom-and-bust, Lesson/ }),
    ).toBeOnTheScreen();
  });

  test("returns to the tool that opened the lesson, with no second copy in the stack", async () => {
    await renderApp();
    await navigateTo("/urges");
    await press(/^How urge surfing works/);
    await press("Try urge surfing");

    await press(/^(Back|Close)$/);

    expect(screen.getByText("Add your first habit")).toBeOnTheScreen();
  });

  test("lists the thought record's example of each distortion", async () => {
    await renderApp({ path: "/lessons/distortions" });

    expect(screen.getByText("It’s either perfect or a failure.")).toBeOnTheScreen();
  });

  test("opens the next lesson", async () => {
    await renderApp({ path: "/lessons/cbt" });

    await press(/^Automatic thoughts/);

    expect(screen.getByText("Why they feel true")).toBeOnTheScreen();
  });

  test("opens the crisis card from the help advice", async () => {
    await renderApp({ path: "/lessons/activation" });

    await press("Get help now");

    expect(screen.getByText(/get through this alone/)).toBeOnTheScreen();
  });

  test("describes a cycle diagram in cycle order", async () => {
    await renderApp({ path: "/lessons/anxietyCycle" });

    expect(
      screen.getByRole("img", { name: /^Anxiety.+Avoidance.+Relief.+Fear grows/ }),
    ).toBeOnTheScreen();
  });

  test("shows the lesson in the chosen language", async () => {
    await renderApp({ path: "/lessons/sleep", settings: { locale: "de" } });

    expect(screen.getByText("Dein Schlaffenster")).toBeOnTheScreen();
  });

  test("shows the not-found screen for an unknown id", async () => {
    await renderApp({ path: "/lessons/constructor" });

    expect(screen.getByText("Nothing here")).toBeOnTheScreen();
  });
});

describe("the next step on Today", () => {
  const settings = { focusAreas: ["insomnia"] };

  test("advances after its lesson is read", async () => {
    await renderApp({ settings });
    await press("Read · 3 min");
    await scrollToEnd();

    await press("Back");

    expect(screen.getByRole("progressbar", { name: "0 of 7 nights" })).toBeOnTheScreen();
  });

  test("disappears when it is dismissed", async () => {
    await renderApp({ settings });

    await press("Skip this step");

    expect(screen.queryByText("Next step")).toBeNull();
  });

  test("returns on Undo", async () => {
    await renderApp({ settings });
    await press("Skip this step");

    await press("Undo");

    expect(screen.getByText("CBT-I and sleep efficiency")).toBeOnTheScreen();
  });
});
