import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { createWidgetStandIn } from "../../dev/standIns/widget";
import { registerBackgroundTasks } from "../../runtime/registerBackgroundTasks";
import { selectCoinBalance } from "../../store/coinLedger";
import { selectRecords } from "../../store/records";
import { loadStore, startTestRuntime } from "../support/createTestRuntime";
import { createMedicationFixture } from "../support/diaryFixtures";
import { createHabitFixture } from "../support/fixtures";
import { grantNotifications, listScheduled, listScheduledIds } from "../support/notifications";
import { enterPin, PIN, renderLockedApp, renderUnlockedApp } from "../support/pin";
import { advanceClock, backgroundApp, launchApp, press, renderApp } from "../support/renderApp";
import { listWidgetButtonLabels, listWidgetTexts, tapWidget } from "../support/widget";

const REMINDER_ID = "habit:walk:2027-01-11";
const LOG_WALK = "Log Bronze: Morning walk";
const collections = { habits: [createHabitFixture({ reminderTime: "19:00" })] };

async function pressNotification({ services }, id, actionId) {
  services.notifications.deliver(id);
  await act(async () => services.notifications.press(id, actionId));
  await advanceClock();
}

describe("pressing a notification", () => {
  test("opens its screen in the running app", async () => {
    const runtime = await renderApp(grantNotifications({ collections }));

    await pressNotification(runtime, REMINDER_ID);

    expect(screen.getByRole("button", { name: "Log a day" })).toBeOnTheScreen();
  });

  test("opens its screen when it launches the app", async () => {
    const closedRuntime = await startTestRuntime(grantNotifications({ collections }));
    closedRuntime.stop();
    await pressNotification(closedRuntime, REMINDER_ID);

    await launchApp(closedRuntime.services);

    expect(screen.getByRole("button", { name: "Log a day" })).toBeOnTheScreen();
  });

  test("for a dose opens the dose list, also from another diary", async () => {
    const medications = [createMedicationFixture()];
    const runtime = await renderApp(
      grantNotifications({ collections: { medications }, path: "/track?diary=sleep" }),
    );

    await pressNotification(runtime, "dose:08:00");

    expect(screen.getByRole("button", { name: "Taken, Sertraline, 08:00" })).toBeOnTheScreen();
  });

  test("shows its screen only after the PIN is entered", async () => {
    const runtime = await renderLockedApp(grantNotifications({ collections }));

    await pressNotification(runtime, REMINDER_ID);
    expect(screen.queryByRole("button", { name: "Log a day" })).toBeNull();

    await enterPin(PIN);
    expect(screen.getByRole("button", { name: "Log a day" })).toBeOnTheScreen();
  });

  test("on Log Bronze logs the habit when the action opens the app", async () => {
    const closedRuntime = await startTestRuntime(grantNotifications({ collections }));
    closedRuntime.stop();
    await pressNotification(closedRuntime, REMINDER_ID, "logBronze");

    await launchApp(closedRuntime.services);

    expect(screen.getByRole("radio", { name: /^Bronze/ })).toBeChecked();
    expect(screen.getByText("Bronze logged")).toBeOnTheScreen();
  });
});

test("taking the dose that leaves 7 pills schedules one refill reminder", async () => {
  const medications = [createMedicationFixture({ pillsLeft: 8 })];
  const runtime = await renderApp(
    grantNotifications({ collections: { medications }, path: "/track?diary=medications" }),
  );

  await press("Taken, Sertraline, 08:00");

  expect(listScheduled(runtime, "refill")).toMatchObject([{ title: "A refill may be due" }]);
});

describe("reminder settings", () => {
  async function turnOnDailyReminder(requestResult) {
    const runtime = await renderApp({ path: "/settings" });
    runtime.services.notifications.requestResult = requestResult;
    await press("Daily reminder", "switch");
    await press("Allow notifications");
    return runtime;
  }

  test("give the reason before the system is asked", async () => {
    const { services } = await renderApp({ path: "/settings" });

    await press("Daily reminder", "switch");

    expect(screen.getByText(/^Reminders arrive as notifications/)).toBeOnTheScreen();
    expect(services.notifications.permission).toBe("undetermined");
  });

  test("schedule the daily reminder once permission is granted", async () => {
    expect(listScheduledIds(await turnOnDailyReminder("granted"))).toEqual(["daily"]);
  });

  // Android reports a first refusal as "undetermined", because it would ask again.
  test.each(["denied", "undetermined"])(
    "show Off with a link to system settings after the answer %s",
    async (requestResult) => {
      const { services } = await turnOnDailyReminder(requestResult);

      await press(/^Daily reminder, .*, Off$/);

      expect(services.links.openedUrls).toEqual(["app-settings:"]);
    },
  );

  test("detect permission that was granted in system settings", async () => {
    const runtime = await turnOnDailyReminder("denied");

    runtime.services.notifications.permission = "granted";
    await backgroundApp(runtime);

    expect(screen.getByRole("switch", { name: "Daily reminder" })).toBeChecked();
    expect(listScheduledIds(runtime)).toEqual(["daily"]);
  });

  test("put habit names in reminders on request", async () => {
    const runtime = await renderApp(grantNotifications({ collections, path: "/settings" }));

    await press(/^Habit names in reminders/, "switch");

    expect(listScheduled(runtime, REMINDER_ID)[0].title).toBe("🌱 Morning walk");
  });

  test("offer no habit names while a PIN is set", async () => {
    await renderUnlockedApp(grantNotifications({ path: "/settings" }));

    expect(screen.getByText("Hidden while you have a PIN.")).toBeOnTheScreen();
    expect(screen.queryByRole("switch", { name: /^Habit names in reminders/ })).toBeNull();
  });

  test("open the exact alarm setting", async () => {
    const { services } = await renderApp(grantNotifications({ path: "/settings" }));

    await press(/^On-time alerts/);

    expect(services.notifications.exactAlarmSettingsOpenCount).toBe(1);
  });

  test("schedule again on return from the exact alarm setting", async () => {
    const settings = { isReminderEnabled: true };
    const runtime = await renderApp(grantNotifications({ settings, path: "/settings" }));
    const schedule = jest.spyOn(runtime.services.notifications, "schedule");

    await press(/^On-time alerts/);
    await backgroundApp(runtime);

    expect(schedule).toHaveBeenCalledTimes(1);
  });
});

describe("widget settings", () => {
  test("ask the launcher to add the widget", async () => {
    const { services } = await renderApp({ path: "/settings" });

    await press(/^Add to home screen/);

    expect(services.widget.pinRequestCount).toBe(1);
  });

  test("explain the steps when the launcher has no prompt", async () => {
    const { services } = await renderApp({ path: "/settings" });
    services.widget.canPin = false;

    await press(/^Add to home screen/);

    expect(screen.getByText(/^Touch and hold your home screen/)).toBeOnTheScreen();
  });

  test("show habit names with a PIN on request", async () => {
    const runtime = await renderUnlockedApp({ collections, path: "/settings" });
    registerBackgroundTasks(runtime);
    await act(() => runtime.services.widget.add());

    await press(/^Habit names on the widget/, "switch");

    expect(listWidgetButtonLabels(runtime)).toEqual([LOG_WALK]);
  });

  test("are absent on a platform without the widget", async () => {
    const widget = { ...createWidgetStandIn(), isSupported: false };

    await renderApp({ path: "/settings", services: { widget } });

    expect(screen.queryByRole("heading", { name: "Widget" })).toBeNull();
  });
});

describe("the widget beside the open app", () => {
  async function renderAppWithWidget(options) {
    const runtime = await renderApp({ collections, ...options });
    registerBackgroundTasks(runtime);
    await act(() => runtime.services.widget.add());
    return runtime;
  }

  test("shows its tap on Today at once", async () => {
    const runtime = await renderAppWithWidget();

    await act(() => tapWidget(runtime, LOG_WALK));

    expect(screen.getByRole("radio", { name: /^Bronze/ })).toBeChecked();
  });

  test("opens Today over the screen that was left open", async () => {
    const { services } = await renderAppWithWidget({ path: "/settings" });
    const [, handleUrl] = Linking.addEventListener.mock.calls.findLast(([name]) => name === "url");

    await act(async () => handleUrl({ url: services.widget.getTodayUrl() }));
    await advanceClock();

    expect(screen.getByRole("heading", { name: "Today" })).toBeOnTheScreen();
  });

  test("tapped at the same moment as Gold stores one Gold log and 5 coins", async () => {
    const runtime = await renderAppWithWidget();

    await act(async () => {
      const widgetTask = tapWidget(runtime, LOG_WALK);
      fireEvent.press(screen.getByRole("radio", { name: /^Gold/ }));
      await widgetTask;
    });

    const storedState = (await loadStore(runtime.services)).getState();
    expect(selectRecords(storedState, "habitLogs")).toMatchObject([{ tier: "gold" }]);
    expect(selectCoinBalance(storedState)).toBe(5);
  });

  test("agrees with Today on Monday at 01:30 on Tuesday with a 04:00 day start", async () => {
    const runtime = await renderAppWithWidget({
      now: "2027-01-12T01:30:00Z",
      settings: { dayStartTime: "04:00" },
    });

    await act(() => tapWidget(runtime, LOG_WALK));

    expect(listWidgetTexts(runtime)[0]).toBe("Mon 11 Jan");
    expect(listWidgetButtonLabels(runtime)).toEqual(["Bronze logged: Morning walk"]);
    expect(screen.getByText("Monday 11 January")).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: /^Bronze/ })).toBeChecked();
  });
});
