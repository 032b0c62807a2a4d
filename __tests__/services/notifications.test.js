import { DeviceEventEmitter, Linking, Platform } from "react-native";
import { expoModules } from "../support/nativeModules";

// The adapter is loaded after the native mocks are installed.
const { notifications } = require("../../services/notifications");

const {
  ExpoBackgroundNotificationTasksModule: backgroundTasks,
  ExpoNotificationCategoriesModule: categories,
  ExpoNotificationChannelManager: channels,
  ExpoNotificationPermissionsModule: permissions,
  ExpoNotificationPresenter: presenter,
  ExpoNotificationScheduler: scheduler,
  ExpoNotificationsEmitter: emitter,
  ExpoNotificationsHandlerModule: foregroundHandler,
} = expoModules;

const DEFAULT_ACTION_ID = "expo.modules.notifications.actions.DEFAULT";
const NOTIFICATION = {
  id: "daily",
  channelId: "reminders",
  title: "Title",
  body: "Body",
  data: { path: "/" },
  signature: "signature",
  trigger: { type: "daily", hour: 19, minute: 30 },
};
const CONFIGURATION = {
  channels: [{ id: "timers", name: "Timers" }],
  categories: [{ id: "habitReminder", actions: [{ id: "logBronze", title: "Log Bronze" }] }],
};

// Android serialises a notification's data as the JSON text `dataString`.
function createNativeRequest(data) {
  const content = { categoryIdentifier: "habitReminder", dataString: JSON.stringify(data) };
  return { identifier: "habit:walk", content };
}

function createNativeResponse(actionIdentifier, data) {
  return { actionIdentifier, notification: { request: createNativeRequest(data) } };
}

async function emitNativeEvent(name, payload) {
  DeviceEventEmitter.emit(name, payload);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ["iOS before a request", "undetermined", false, true, "undetermined"],
  ["Android 13 before a request", "denied", false, true, "undetermined"],
  ["a final refusal", "denied", false, false, "denied"],
  ["Android with the app's notifications switched off", "denied", true, true, "denied"],
  ["a grant", "granted", true, true, "granted"],
])("getPermission maps %s", async (_case, status, granted, canAskAgain, expectedPermission) => {
  permissions.getPermissionsAsync.mockResolvedValueOnce({ status, granted, canAskAgain });

  expect(await notifications.getPermission()).toBe(expectedPermission);
});

test("requestPermission asks iOS for alerts and sound, and not for a badge", async () => {
  await notifications.requestPermission();

  expect(permissions.requestPermissionsAsync).toHaveBeenCalledWith(
    Platform.select({ ios: { allowAlert: true, allowSound: true } }),
  );
});

test("schedule passes a typed daily trigger with its channel", async () => {
  await notifications.schedule(NOTIFICATION);

  expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    "daily",
    { title: "Title", body: "Body", sound: true, data: { path: "/", signature: "signature" } },
    { type: "daily", hour: 19, minute: 30, channelId: "reminders" },
  );
});

test("schedule passes a typed date trigger and the category", async () => {
  const trigger = { type: "date", epochMs: 1_800_000_000_000 };

  await notifications.schedule({ ...NOTIFICATION, categoryId: "habitReminder", trigger });

  expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    "daily",
    expect.objectContaining({
      categoryIdentifier: "habitReminder",
      data: { path: "/", signature: "signature", epochMs: 1_800_000_000_000 },
    }),
    { type: "date", timestamp: 1_800_000_000_000, channelId: "reminders" },
  );
});

describe("listing", () => {
  const request = createNativeRequest({ signature: "signature", epochMs: 5 });
  const summary = {
    id: "habit:walk",
    categoryId: "habitReminder",
    signature: "signature",
    epochMs: 5,
  };

  test("listScheduled reads the stored signature and instant", async () => {
    scheduler.getAllScheduledNotificationsAsync.mockResolvedValueOnce([request]);

    expect(await notifications.listScheduled()).toEqual([summary]);
  });

  test("listPresented reads the same fields", async () => {
    presenter.getPresentedNotificationsAsync.mockResolvedValueOnce([{ request }]);

    expect(await notifications.listPresented()).toEqual([summary]);
  });
});

test.each([
  ["cancel", scheduler.cancelScheduledNotificationAsync],
  ["dismiss", presenter.dismissNotificationAsync],
])("%s passes the id", async (methodName, nativeFunction) => {
  await notifications[methodName]("daily");

  expect(nativeFunction).toHaveBeenCalledWith("daily");
});

test("removeAll removes scheduled and presented notifications", async () => {
  await notifications.removeAll();

  expect(scheduler.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(presenter.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test("configure makes the action open the app only on iOS", async () => {
  await notifications.configure(CONFIGURATION);

  const options = { opensAppToForeground: Platform.select({ android: false, ios: true }) };
  expect(categories.setNotificationCategoryAsync.mock.calls[0].slice(0, 2)).toEqual([
    "habitReminder",
    [{ identifier: "logBronze", buttonTitle: "Log Bronze", options }],
  ]);
});

test("configure creates high-importance channels only on Android", async () => {
  await notifications.configure(CONFIGURATION);

  expect(channels.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ android: [["timers", { name: "Timers", importance: 6 }]], ios: [] }),
  );
});

test("configure shows a notification that arrives in the foreground", async () => {
  await notifications.configure(CONFIGURATION);

  const notification = { request: createNativeRequest({}) };
  await emitNativeEvent("onHandleNotification", { id: "daily", notification });

  expect(foregroundHandler.handleNotificationAsync).toHaveBeenCalledWith(
    "daily",
    expect.objectContaining({ shouldShowBanner: true, shouldShowList: true }),
  );
});

test("subscribeToResponses delivers the press that launched the app and clears it", () => {
  const response = createNativeResponse(DEFAULT_ACTION_ID, { path: "/breathing" });
  emitter.getLastNotificationResponse.mockReturnValueOnce(response);
  const listener = jest.fn();

  notifications.subscribeToResponses(listener)();

  expect(listener.mock.calls).toEqual([[{ actionId: null, data: { path: "/breathing" } }]]);
  expect(emitter.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test("subscribeToResponses delivers a later action", async () => {
  const listener = jest.fn();
  const unsubscribe = notifications.subscribeToResponses(listener);

  const response = createNativeResponse("logBronze", { habitId: "walk" });
  await emitNativeEvent("onDidReceiveNotificationResponse", response);
  unsubscribe();

  expect(listener.mock.calls).toEqual([[{ actionId: "logBronze", data: { habitId: "walk" } }]]);
});

test("registerActionTask registers a task only on Android", async () => {
  await notifications.registerActionTask(jest.fn());

  expect(backgroundTasks.registerTaskAsync.mock.calls).toEqual(
    Platform.select({ android: [["notification-action"]], ios: [] }),
  );
});

if (Platform.OS === "android") {
  test("the action task parses the native response", async () => {
    const handler = jest.fn();
    await notifications.registerActionTask(handler);

    await emitNativeEvent("TaskManager.executeTask", {
      data: createNativeResponse("logBronze", { habitId: "walk", date: "2027-01-11" }),
      executionInfo: { taskName: "notification-action", eventId: "1" },
    });

    expect(handler).toHaveBeenCalledWith({
      actionId: "logBronze",
      data: { habitId: "walk", date: "2027-01-11" },
    });
  });

  test("openExactAlarmSettings sends the settings intent", async () => {
    await notifications.openExactAlarmSettings();

    expect(Linking.sendIntent.mock.calls[0][0]).toBe(
      "android.settings.REQUEST_SCHEDULE_EXACT_ALARM",
    );
  });
}

test("maxScheduledCount is under the platform's limit", () => {
  expect(notifications.maxScheduledCount).toBeLessThan(Platform.select({ android: 500, ios: 64 }));
});
