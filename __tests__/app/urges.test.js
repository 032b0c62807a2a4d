import { screen } from "@testing-library/react-native";
import { selectCoinBalance } from "../../store/coinLedger";
import { selectRecords } from "../../store/records";
import {
  expectText,
  getEndNotificationTime,
  renderExercise,
  startExercise,
} from "../support/exercises";
import {
  advanceClock,
  backgroundApp,
  navigateTo,
  press,
  relaunchApp,
  setSlider,
} from "../support/renderApp";

const START_RATING_LABEL = "How strong is it? (optional)";
const END_RATING_LABEL = "And now? (optional)";
const SESSIONS = [
  { id: "first", at: "2027-01-09T20:00:00.000Z", durationSec: 300, urgeStart: 8, urgeEnd: 3 },
  { id: "second", at: "2027-01-10T20:00:00.000Z", durationSec: 190, urgeStart: 7, urgeEnd: 5 },
];

function listSessions({ store }) {
  return selectRecords(store.getState(), "urgeSessions");
}

async function completeSessionWithStartRating(urgeStart) {
  const runtime = await renderExercise("/urges");
  await setSlider(START_RATING_LABEL, urgeStart);
  await press("Start");
  await backgroundApp(runtime, 300_000);
  return runtime;
}

describe("a session", () => {
  test("is introduced with the withdrawal and hunger cautions", async () => {
    await renderExercise("/urges");

    expectText(/alcohol or sedatives suddenly can need medical care.*Hunger is not an urge/);
  });

  test("schedules its end notification for 300 s after the start", async () => {
    const runtime = await startExercise("/urges");

    expect(getEndNotificationTime(runtime, "urge")).toBe("2027-01-11T09:05:00.000Z");
  });

  test("shows the remaining time and the crest guidance after backgrounding", async () => {
    const runtime = await startExercise("/urges");

    await backgroundApp(runtime, 139_000);

    expectText("2:41");
    expectText("This is the top of the wave.");
  });

  test("continues after a relaunch", async () => {
    const runtime = await startExercise("/urges");

    await relaunchApp(runtime, { path: "/urges/session", now: "2027-01-11T09:01:00.000Z" });

    expectText("4:00");
  });

  test("is saved without ratings at its deadline", async () => {
    const runtime = await startExercise("/urges");
    await backgroundApp(runtime, 299_000);

    await advanceClock(1000);

    expectText("You stayed with it");
    expect(listSessions(runtime)).toMatchObject([
      { durationSec: 300, urgeStart: null, urgeEnd: null },
    ]);
  });

  test("keeps running after its screen is closed", async () => {
    const runtime = await startExercise("/urges");
    await press("Close");
    await backgroundApp(runtime, 30_000);

    await navigateTo("/urges");

    expectText("4:30");
  });
});

describe("an early finish", () => {
  test("saves the real duration and pays 10 coins", async () => {
    const runtime = await startExercise("/urges");
    await backgroundApp(runtime, 72_000);

    await press("Finish early");

    expect(listSessions(runtime)).toMatchObject([{ durationSec: 72 }]);
    expect(selectCoinBalance(runtime.store.getState())).toBe(10);
  });

  test("cancels the end notification", async () => {
    const runtime = await startExercise("/urges");
    await backgroundApp(runtime, 72_000);

    await press("Finish early");

    expect(getEndNotificationTime(runtime, "urge")).toBeUndefined();
  });

  test("is ignored as the second tap of a double tap on Start", async () => {
    const runtime = await startExercise("/urges");

    await press("Finish early");

    expect(listSessions(runtime)).toEqual([]);
  });
});

describe("the closing screen", () => {
  test("saves the end rating with no second payment", async () => {
    const runtime = await completeSessionWithStartRating(8);

    await setSlider(END_RATING_LABEL, 0);

    expect(listSessions(runtime)).toMatchObject([{ urgeStart: 8, urgeEnd: 0 }]);
    expect(selectCoinBalance(runtime.store.getState())).toBe(10);
  });

  test("does not present a higher end rating as failure", async () => {
    await completeSessionWithStartRating(5);

    await setSlider(END_RATING_LABEL, 7);

    expectText(/from 5 to 7.*you did nothing wrong/);
  });

  test("starts another session from the end rating", async () => {
    await completeSessionWithStartRating(8);
    await setSlider(END_RATING_LABEL, 6);

    await press("Ride another wave");

    expectText("You started at 6 out of 10");
  });

  test("accepts an end rating after a relaunch on the next day", async () => {
    const runtime = await relaunchApp(await startExercise("/urges"), {
      path: "/urges",
      now: "2027-01-12T09:00:00.000Z",
    });

    await press("Add how it ended");
    await setSlider(END_RATING_LABEL, 2);

    expect(listSessions(runtime)).toMatchObject([{ durationSec: 300, urgeEnd: 2 }]);
  });

  test("does not return after Done", async () => {
    await completeSessionWithStartRating(8);
    await press("Done");

    await navigateTo("/urges/session");

    expectText("Ride it for 5 minutes");
  });

  test("mentions no coins while scores are hidden", async () => {
    const runtime = await startExercise("/urges", { settings: { areScoresHidden: true } });

    await backgroundApp(runtime, 300_000);

    expectText("Saved");
    expect(screen.queryByText(/coin/i)).toBeNull();
  });
});

describe("the history", () => {
  test("summarises the mean ratings", async () => {
    await renderExercise("/urges/history", { collections: { urgeSessions: SESSIONS } });

    expectText("In your last 2 rated sessions, the urge went from 7.5 to 4 on average.");
  });

  test("lists a session with its ratings and duration", async () => {
    await renderExercise("/urges/history", { collections: { urgeSessions: SESSIONS } });

    expectText("From 7 to 5");
    expectText(/^Yesterday.* · 3 min 10 s$/);
  });

  test("deletes a session and its coins after confirmation", async () => {
    const runtime = await renderExercise("/urges/history", {
      collections: { urgeSessions: SESSIONS },
    });

    await press(/^Delete session: Yesterday/);
    await press("Delete");

    expect(listSessions(runtime)).toMatchObject([{ id: "first" }]);
    expect(selectCoinBalance(runtime.store.getState())).toBe(10);
  });

  test("leads to the start screen when it is empty", async () => {
    await renderExercise("/urges/history");

    await press("Go to urge surfing");

    expectText("Ride it for 5 minutes");
  });
});
