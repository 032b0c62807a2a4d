import { logHabit } from "../../store/habitLogs";
import { selectRecords } from "../../store/records";
import { startTimer } from "../../store/timers";
import { createTestRuntime, loadStore, startTestRuntime } from "../support/createTestRuntime";
import { createHabitFixture } from "../support/fixtures";
import { grantNotifications, listScheduledIds, restartHeadless } from "../support/notifications";

const MONDAY_REMINDER_ID = "habit:walk:2027-01-11";
const habits = [
  createHabitFixture({ reminderTime: "19:00", scheduleDays: [1] }),
  createHabitFixture({ id: "read" }),
];

const waitForSync = () => jest.advanceTimersByTimeAsync(0);

async function startRuntime() {
  const runtime = await startTestRuntime(
    grantNotifications({ collections: { habits }, settings: { isReminderEnabled: true } }),
  );
  const { notifications, appState } = runtime.services;
  const schedule = jest.spyOn(notifications, "schedule");
  async function returnToForeground() {
    appState.setStatus("active");
    await waitForSync();
  }
  return { ...runtime, notifications, schedule, returnToForeground };
}

async function listStoredRecords({ services }, name) {
  return selectRecords((await loadStore(services)).getState(), name);
}

describe("synchronising", () => {
  test("schedules nothing again on foreground when nothing changed", async () => {
    const { schedule, returnToForeground } = await startRuntime();

    await returnToForeground();

    expect(schedule).not.toHaveBeenCalled();
  });

  test("schedules nothing again when a background task starts the runtime", async () => {
    const runtime = await startRuntime();

    await restartHeadless(runtime, "2027-01-11T10:00:00Z").services.widget.runTask();

    expect(runtime.schedule).not.toHaveBeenCalled();
  });

  test("schedules everything once at launch, since a force stop removes Android's alarms", async () => {
    const runtime = await startRuntime();
    runtime.stop();

    await createTestRuntime(runtime.services).start();
    await waitForSync();

    expect(runtime.schedule).toHaveBeenCalledTimes(3);
  });

  test("does not run after a tap on a habit without a reminder", async () => {
    const { store, notifications } = await startRuntime();
    const listScheduled = jest.spyOn(notifications, "listScheduled");

    logHabit(store, { habitId: "read", tier: "gold" });
    await waitForSync();

    expect(listScheduled).not.toHaveBeenCalled();
  });

  test("schedules the daily reminder again after a time zone change", async () => {
    const { services, schedule, returnToForeground } = await startRuntime();

    services.clock.timeZone = "Europe/Berlin";
    await returnToForeground();

    expect(schedule).toHaveBeenCalledWith(expect.objectContaining({ id: "daily" }));
  });

  test("cancels everything when permission was withdrawn in system settings", async () => {
    const runtime = await startRuntime();

    runtime.notifications.permission = "denied";
    await runtime.returnToForeground();

    expect(listScheduledIds(runtime)).toEqual([]);
  });

  test("follows an import", async () => {
    const runtime = await startRuntime();

    await runtime.store.replaceAll({
      collections: {},
      settings: runtime.store.getState().settings,
    });
    await waitForSync();

    expect(listScheduledIds(runtime)).toEqual(["daily"]);
  });

  test("repeats a failed run on foreground", async () => {
    const runtime = await startRuntime();
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    runtime.schedule.mockRejectedValueOnce(new Error("Simulated schedule failure"));
    startTimer(runtime.store, { kind: "urge", durationMs: 300_000 });
    await waitForSync();

    await runtime.returnToForeground();

    expect(listScheduledIds(runtime, "timer")).toEqual(["timer:urge:end"]);
  });

  test("keeps a habit reminder that the system has not delivered on time", async () => {
    const runtime = await startRuntime();

    jest.setSystemTime(new Date("2027-01-11T19:05:00Z"));
    await runtime.returnToForeground();

    expect(listScheduledIds(runtime)).toContain(MONDAY_REMINDER_ID);
  });

  test("keeps the late notification of a timer that was completed in the background", async () => {
    const runtime = await startRuntime();
    startTimer(runtime.store, { kind: "urge", durationMs: 300_000 });
    await waitForSync();

    await restartHeadless(runtime, "2027-01-11T09:06:00Z").services.widget.runTask();

    expect(listScheduledIds(runtime, "timer")).toEqual(["timer:urge:end"]);
  });
});

describe("a delivered habit reminder", () => {
  async function deliverReminder(now = "2027-01-11T19:01:00Z") {
    const runtime = await startRuntime();
    runtime.notifications.deliver(MONDAY_REMINDER_ID);
    const { store } = restartHeadless(runtime, now);
    const pressLogBronze = () =>
      runtime.notifications.pressInBackground(MONDAY_REMINDER_ID, "logBronze");
    return { ...runtime, store, pressLogBronze };
  }

  test("from Monday logs Monday when Log Bronze is pressed at 00:10", async () => {
    const runtime = await deliverReminder("2027-01-12T00:10:00Z");

    await runtime.pressLogBronze();

    expect(await listStoredRecords(runtime, "habitLogs")).toMatchObject([
      { habitId: "walk", date: "2027-01-11", tier: "bronze" },
    ]);
  });

  test("is dismissed once its log is stored", async () => {
    const { notifications, pressLogBronze } = await deliverReminder();

    await pressLogBronze();

    expect(notifications.presentedById.size).toBe(0);
  });

  test("stays when its log cannot be stored", async () => {
    const { services, notifications, pressLogBronze } = await deliverReminder();
    services.keyValueStorage.remainingWriteCount = 0;

    await pressLogBronze();

    expect([...notifications.presentedById.keys()]).toEqual([MONDAY_REMINDER_ID]);
  });

  test.each([
    ["2027-01-12T23:00:00Z", 1],
    ["2027-01-13T01:00:00Z", 0],
  ])("stays until the end of the next day: at %s, %i is shown", async (now, expectedCount) => {
    const { services, notifications } = await deliverReminder(now);

    await services.widget.runTask();

    expect(notifications.presentedById.size).toBe(expectedCount);
  });
});

test("the notification action task saves a timer that has ended", async () => {
  const runtime = await startRuntime();
  await startTimer(runtime.store, { kind: "urge", durationMs: 300_000 });
  runtime.notifications.deliver(MONDAY_REMINDER_ID);
  restartHeadless(runtime, "2027-01-11T19:01:00Z");

  await runtime.notifications.pressInBackground(MONDAY_REMINDER_ID, "logBronze");

  expect(await listStoredRecords(runtime, "urgeSessions")).toMatchObject([{ durationSec: 300 }]);
});
