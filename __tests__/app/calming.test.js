import { screen } from "@testing-library/react-native";
import {
  expectText,
  getEndNotificationTime,
  listSpokenTexts,
  pressRepeatedly,
  renderExercise,
  startExercise,
} from "../support/exercises";
import { advanceClock, backgroundApp, press, relaunchApp } from "../support/renderApp";

describe("breathing", () => {
  const END_TITLE = "Let your breath settle";

  test("changes to the exhale after 5.5 s", async () => {
    await startExercise("/breathing");
    await advanceClock(5000);
    await advanceClock(499);
    expectText("Breathe in");

    await advanceClock(1);

    expectText("Breathe out");
  });

  test("plays a haptic at the start and at the turn", async () => {
    const { services } = await startExercise("/breathing");

    await advanceClock(5500);

    expect(services.haptics.playedHaptics).toEqual(["impact", "impact"]);
  });

  test("plays no further haptic after vibration is switched off", async () => {
    const { services } = await startExercise("/breathing");
    await press("Vibration", "switch");

    await advanceClock(5500);

    expect(services.haptics.playedHaptics).toEqual(["impact"]);
  });

  test("turns on the exact millisecond in the last cycle of 20 minutes", async () => {
    const runtime = await startExercise("/breathing", { settings: { breathingMinutes: 20 } });
    await backgroundApp(runtime, 1_193_499);
    expectText("Breathe in");

    await advanceClock(1);

    expectText("Breathe out");
  });

  test("remembers the chosen length across a relaunch", async () => {
    const runtime = await renderExercise("/breathing");
    await press("Decrease: Length");

    await relaunchApp(runtime, { path: "/breathing" });

    expectText("4 min");
  });

  test("ends at its deadline with the breath count", async () => {
    const runtime = await startExercise("/breathing", { settings: { breathingMinutes: 1 } });
    await backgroundApp(runtime, 54_000);

    await advanceClock(1000);

    expectText("5 slow breaths");
  });

  test("keeps the screen awake only while it runs", async () => {
    const { services } = await startExercise("/breathing");
    expect(services.keepAwake.isActive()).toBe(true);

    await press("Pause");

    expect(services.keepAwake.isActive()).toBe(false);
  });

  test("moves its end notification by the length of a pause", async () => {
    const runtime = await startExercise("/breathing");
    await press("Pause");
    await backgroundApp(runtime, 600_000);

    await press("Resume");

    expect(getEndNotificationTime(runtime, "breathing")).toBe("2027-01-11T09:14:57.000Z");
  });

  test("cancels its end notification when it is closed", async () => {
    const runtime = await startExercise("/breathing");

    await press("Close");

    expect(getEndNotificationTime(runtime, "breathing")).toBeUndefined();
  });

  test("shows the closing screen after an early finish", async () => {
    await startExercise("/breathing");
    await press("Pause");

    await press("Finish");

    expectText(END_TITLE);
  });

  test.each([
    ["during the session", "2027-01-11T09:01:45.000Z", "3:12 left"],
    ["shortly after the deadline", "2027-01-11T09:10:00.000Z", END_TITLE],
    ["on the next day", "2027-01-12T09:00:00.000Z", "Slow, even breaths"],
  ])("shows the matching screen after a relaunch %s", async (_, now, expectedText) => {
    const runtime = await startExercise("/breathing");

    await relaunchApp(runtime, { path: "/breathing", now });

    expectText(expectedText);
  });
});

describe("grounding", () => {
  const NOTICE_BUTTON = /^I noticed one/;

  test("reads the first sense aloud in the app's language", async () => {
    const { services } = await renderExercise("/grounding", { settings: { locale: "pt" } });

    await press("Começar");

    expect(services.speech.utterances).toEqual([
      { text: expect.stringMatching(/^Cinco coisas que você vê/), language: "pt" },
    ]);
  });

  test("moves to the next sense after five taps", async () => {
    await startExercise("/grounding");

    await pressRepeatedly(NOTICE_BUTTON, 5);
    await advanceClock(800);

    expectText("Four things you can feel");
  });

  test("does not count an extra tap for the next sense", async () => {
    await startExercise("/grounding");

    await pressRepeatedly(NOTICE_BUTTON, 6);
    await advanceClock(800);

    expectText("0 of 4");
  });

  test("ends after all five senses are skipped", async () => {
    await startExercise("/grounding");

    await pressRepeatedly("Skip this sense", 5);

    expectText("You are here, right now");
  });

  test.each([
    ["a minute later", "2027-01-11T09:01:00.000Z", "2 of 5"],
    ["on the next day", "2027-01-12T09:00:00.000Z", "Come back to right now"],
  ])("shows the matching screen after a relaunch %s", async (_, now, expectedText) => {
    const runtime = await startExercise("/grounding");
    await pressRepeatedly(NOTICE_BUTTON, 2);

    await relaunchApp(runtime, { path: "/grounding", now });

    expectText(expectedText);
  });

  test("stops speaking when the voice is switched off", async () => {
    const { services } = await startExercise("/grounding");

    await press("Read aloud", "switch");

    expect(services.speech.isSpeaking).toBe(false);
  });

  test("stops speaking when it is closed", async () => {
    const { services } = await startExercise("/grounding");

    await press("Close");

    expect(services.speech.isSpeaking).toBe(false);
  });

  test("remembers that the voice is off across a relaunch", async () => {
    const runtime = await renderExercise("/grounding");
    await press("Read aloud", "switch");
    await relaunchApp(runtime, { path: "/grounding" });

    await press("Start");

    expect(listSpokenTexts(runtime)).toEqual([]);
  });
});

describe("muscle relaxation", () => {
  const END_TITLE = "Rest as long as you like";

  test("speaks the caution, then the instruction, tense and release cues", async () => {
    const runtime = await startExercise("/relaxation");

    await backgroundApp(runtime, 8000);
    await backgroundApp(runtime, 9000);
    await backgroundApp(runtime, 6000);

    expect(listSpokenTexts(runtime)).toEqual([
      "Get comfortable. Skip any area that hurts.",
      "Hands. Curl both hands into fists.",
      "Tense",
      "Let go. Let your fingers open and rest.",
    ]);
  });

  test("returns to the start of the previous step", async () => {
    const runtime = await startExercise("/relaxation");
    await backgroundApp(runtime, 100_000);

    await press("Previous step");

    expectText("Forearms");
    expectText("Get ready · 9 s");
  });

  test("moves its end notification when a step is skipped", async () => {
    const runtime = await startExercise("/relaxation");

    await pressRepeatedly("Skip this step", 2);

    expect(getEndNotificationTime(runtime, "relaxation")).toBe("2027-01-11T09:07:00.000Z");
  });

  test("holds its position and is silent while paused", async () => {
    const runtime = await startExercise("/relaxation");
    await press("Pause");

    await backgroundApp(runtime, 600_000);

    expectText("Paused · 8 s");
    expect(runtime.services.speech.isSpeaking).toBe(false);
  });

  test("is at the right second after a relaunch", async () => {
    const runtime = await startExercise("/relaxation");

    await relaunchApp(runtime, { path: "/relaxation", now: "2027-01-11T09:03:49.000Z" });

    expectText("Jaw");
    expectText("Tense · 4 s");
  });

  test("ends at its deadline", async () => {
    const runtime = await startExercise("/relaxation");
    await backgroundApp(runtime, 462_000);
    expect(screen.queryByText(END_TITLE)).toBeNull();

    await advanceClock(1000);

    expectText(END_TITLE);
  });

  test("ends and cancels its notification when the last step is skipped while paused", async () => {
    const runtime = await startExercise("/relaxation");
    await backgroundApp(runtime, 430_000);
    await press("Pause");

    await press("Skip this step");

    expectText(END_TITLE);
    expect(getEndNotificationTime(runtime, "relaxation")).toBeUndefined();
  });
});
