import { screen } from "@testing-library/react-native";
import { listSudsPoints } from "../../domain/exposures/exposureMetrics";
import { selectCoinBalance } from "../../store/coinLedger";
import { selectRecords } from "../../store/records";
import { MS_PER_MINUTE } from "../../utils/dates";
import {
  backgroundApp,
  enterText,
  navigateTo,
  press,
  relaunchApp,
  renderApp,
  setSlider,
} from "../support/renderApp";
import { createExposureFixture, createLadderItemFixture } from "../support/therapyFixtures";

const FINISHED = { endAt: "2027-01-11T09:10:00.000Z", sudsAfter: 40 };

const getExposure = ({ store }) => selectRecords(store.getState(), "exposures")[0];
const listTimerNotificationIds = ({ services }) =>
  [...services.notifications.scheduledById.keys()].filter((id) => id.startsWith("timer:"));

function renderLadder(path, { exposures = [], ...options } = {}) {
  const collections = {
    ladderItems: [createLadderItemFixture()],
    exposures: exposures.map(createExposureFixture),
  };
  return renderApp({ path, collections, ...options });
}

async function startTenMinuteExposure() {
  const runtime = await renderLadder("/exposures/ladder/lock");
  await press("Start an exposure");
  await setSlider("Your distress right now", 70);
  await press(/^Target length/);
  await press("10 min", "radio");
  await press("Start the timer");
  await press("Allow notifications");
  return runtime;
}

async function saveRating(suds) {
  await setSlider("How strong is it now?", suds);
  await press("Save rating");
}

async function finishExposure(suds) {
  await press("Finish exposure");
  await setSlider("How strong is it now?", suds);
  await press("Save exposure");
}

describe("the ladder", () => {
  test("draws a new, harder step above an easier one", async () => {
    await renderLadder("/exposures");

    await press("Add a step");
    await enterText("What will you face?", "Lock and leave");
    await setSlider("How much distress do you expect?", 85);
    await press("Save");

    const [top, bottom] = screen.getAllByText(/^Lock/);
    expect(top).toHaveTextContent("Lock and leave");
    expect(bottom).toHaveTextContent("Lock once");
  });

  test("counts a step that the user marks as done", async () => {
    await renderLadder("/exposures");

    await press("Done: Lock once", "checkbox");

    expect(screen.getByText("1 of 1 step done")).toBeOnTheScreen();
  });

  test("compares the peaks of a step's first and latest exposures", async () => {
    const latest = { id: "latest", startAt: "2027-01-11T09:05:00.000Z", sudsBefore: 45 };
    await renderLadder("/exposures/ladder/lock", {
      exposures: [FINISHED, { ...FINISHED, ...latest }],
    });

    expect(screen.getByText(/from 70 the first time to 45 the latest/)).toBeOnTheScreen();
  });
});

describe("a running exposure", () => {
  test("schedules its rating and end notifications when it starts", async () => {
    const runtime = await startTenMinuteExposure();

    expect(listTimerNotificationIds(runtime)).toEqual(
      expect.arrayContaining(["timer:exposure:5", "timer:exposure:end"]),
    );
  });

  test("keeps the screen awake", async () => {
    const { services } = await startTenMinuteExposure();

    expect(services.keepAwake.isActive()).toBe(true);
  });

  test("resumes after a relaunch past its target", async () => {
    const runtime = await startTenMinuteExposure();

    await relaunchApp(runtime, { path: "/tools", now: "2027-01-11T09:16:30.000Z" });
    await press(/^Back to your exposure/);

    expect(screen.getByText("16:30")).toBeOnTheScreen();
  });

  test("leaves a gap for the rating that was missed while the app was killed", async () => {
    const firstRuntime = await startTenMinuteExposure();
    await backgroundApp(firstRuntime, 5 * MS_PER_MINUTE);
    await saveRating(85);

    const runtime = await relaunchApp(firstRuntime, {
      path: "/exposures/session",
      now: "2027-01-11T09:16:00.000Z",
    });
    await saveRating(50);

    expect(listSudsPoints(getExposure(runtime)).map(({ y }) => y)).toEqual([70, 85, null, 50]);
  });

  test("schedules further ratings after a rating at its target", async () => {
    const runtime = await startTenMinuteExposure();

    await backgroundApp(runtime, 10 * MS_PER_MINUTE);
    await saveRating(60);

    expect(listTimerNotificationIds(runtime)).toContain("timer:exposure:15");
  });

  test("notes a compulsion and goes on", async () => {
    const runtime = await startTenMinuteExposure();
    await backgroundApp(runtime, 3 * MS_PER_MINUTE);

    await press("I did the compulsion");

    expect(getExposure(runtime)).toMatchObject({ compulsionMinutes: [3], endAt: null });
  });

  test("ends when Finish was tapped, not when the form was saved", async () => {
    const runtime = await startTenMinuteExposure();
    await backgroundApp(runtime, 4 * MS_PER_MINUTE);
    await press("Finish exposure");
    await backgroundApp(runtime, 3 * MS_PER_MINUTE);

    await setSlider("How strong is it now?", 40);
    await press("Save exposure");

    expect(getExposure(runtime)).toMatchObject({
      endAt: "2027-01-11T09:04:00.000Z",
      sudsAfter: 40,
    });
  });

  test("earns 10 coins when it is finished early", async () => {
    const { store } = await startTenMinuteExposure();

    await finishExposure(40);

    expect(selectCoinBalance(store.getState())).toBe(10);
  });

  test("cancels its notifications when it is finished", async () => {
    const runtime = await startTenMinuteExposure();

    await finishExposure(40);

    expect(listTimerNotificationIds(runtime)).toEqual([]);
  });

  test("is not presented as a failure when distress did not fall", async () => {
    await startTenMinuteExposure();

    await finishExposure(90);

    expect(screen.getByText(/Distress doesn’t have to fall/)).toBeOnTheScreen();
  });

  test("loses its timer when it is deleted", async () => {
    const { store } = await startTenMinuteExposure();

    await press("Finish exposure");
    await press("Delete exposure");
    await press("Delete");

    expect(selectRecords(store.getState(), "timers")).toEqual([]);
  });

  test("loses its timer when its ladder item is deleted", async () => {
    const { store } = await startTenMinuteExposure();

    await navigateTo("/exposures/ladder/lock");
    await press("Delete step");
    await press("Delete");

    expect(selectRecords(store.getState(), "timers")).toEqual([]);
  });
});

describe("an open exposure without a timer, as after a restore", () => {
  const HOURS_LATER = {
    exposures: [{ sudsReadings: [{ minute: 15, suds: 50 }] }],
    now: "2027-01-11T14:00:00.000Z",
  };

  test("gets a timer when it is opened from the Tools tab", async () => {
    const { store } = await renderLadder("/tools", { exposures: [{}] });

    await press(/^Back to your exposure/);

    expect(selectRecords(store.getState(), "timers")).toMatchObject([
      { id: "exposure", details: { exposureId: "exposure" } },
    ]);
  });

  test("asks when it ended after hours, and saves that time", async () => {
    const runtime = await renderLadder("/exposures/session", HOURS_LATER);

    await press("Increase: It lasted");
    await press("Save exposure");

    expect(getExposure(runtime).endAt).toBe("2027-01-11T09:20:00.000Z");
  });

  test("can be continued after hours", async () => {
    await renderLadder("/exposures/session", HOURS_LATER);

    await press("It’s still going");

    expect(screen.getByText("5:00:00")).toBeOnTheScreen();
  });
});

describe("a finished exposure", () => {
  test("does not credit a fall in distress when a compulsion was noted", async () => {
    await renderLadder("/exposures/exposure", {
      exposures: [{ ...FINISHED, compulsionMinutes: [4] }],
    });

    expect(screen.getByText(/this still counts as practice/)).toBeOnTheScreen();
  });

  test("can be edited without earning again", async () => {
    const runtime = await renderLadder("/exposures/exposure", { exposures: [FINISHED] });

    await press("Edit");
    await setSlider("After", 25);
    await press("Save");

    expect(getExposure(runtime).sudsAfter).toBe(25);
    expect(selectCoinBalance(runtime.store.getState())).toBe(10);
  });

  test("returns its coins when it is deleted", async () => {
    const { store } = await renderLadder("/exposures/exposure", { exposures: [FINISHED] });

    await press("Delete exposure");
    await press("Delete");

    expect(selectCoinBalance(store.getState())).toBe(0);
  });
});
