import * as Linking from "expo-linking";
import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";

const { SchedulableTriggerInputTypes: TriggerType } = Notifications;

const ACTION_TASK_NAME = "notification-action";
const ANDROID_12_API_LEVEL = 31;
const isAndroid = Platform.OS === "android";

// Android 13 and later report status "denied" before the first request, with canAskAgain true.
function toPermission({ status, granted, canAskAgain }) {
  if (status === "granted") return "granted";
  return canAskAgain && !granted ? "undetermined" : "denied";
}

// A trigger with a channelId and no valid `type` fires at once.
function toNativeTrigger({ trigger, channelId }) {
  return trigger.type === "daily"
    ? { type: TriggerType.DAILY, hour: trigger.hour, minute: trigger.minute, channelId }
    : { type: TriggerType.DATE, date: trigger.epochMs, channelId };
}

// An action reaches a background task only on Android, so on iOS it opens the app.
function toNativeAction({ id, title }) {
  return { identifier: id, buttonTitle: title, options: { opensAppToForeground: !isAndroid } };
}

function toSummary({ identifier, content }) {
  return {
    id: identifier,
    categoryId: content.categoryIdentifier,
    signature: content.data?.signature,
    epochMs: content.data?.epochMs,
  };
}

export const notifications = {
  // iOS holds 64 pending notifications. Android allows an app 500 alarms.
  maxScheduledCount: isAndroid ? 200 : 60,
  hasExactAlarmSetting: isAndroid && Platform.Version >= ANDROID_12_API_LEVEL,
  openExactAlarmSettings: () => Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM"),

  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () =>
    toPermission(
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    ),

  async configure({ channels, categories }) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    for (const { id, name } of isAndroid ? channels : []) {
      const importance = Notifications.AndroidImportance.HIGH;
      await Notifications.setNotificationChannelAsync(id, { name, importance });
    }
    for (const { id, actions } of categories) {
      await Notifications.setNotificationCategoryAsync(id, actions.map(toNativeAction));
    }
  },

  listScheduled: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(toSummary),
  listPresented: async () =>
    (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => toSummary(request)),

  /** Replaces any scheduled notification with the same id. */
  schedule: ({ id, title, body, categoryId, data, signature, trigger, channelId }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: true,
        ...(categoryId && { categoryIdentifier: categoryId }),
        // iOS reports a date trigger as an interval, so its instant is stored in `data`.
        data: { ...data, signature, ...(trigger.epochMs && { epochMs: trigger.epochMs }) },
      },
      trigger: toNativeTrigger({ trigger, channelId }),
    }),

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  dismiss: (id) => Notifications.dismissNotificationAsync(id),

  /** Removes every scheduled notification and every one that is on screen. */
  async removeAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  /**
   * Calls `listener({ actionId, data })` once for each press, starting with one that launched the
   * app. actionId is null for a press on the notification itself. Returns unsubscribe.
   */
  subscribeToResponses(listener) {
    function handleResponse({ actionIdentifier, notification }) {
      Notifications.clearLastNotificationResponse();
      const isDefaultAction = actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER;
      const { data } = notification.request.content;
      listener({ actionId: isDefaultAction ? null : actionIdentifier, data });
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },

  /** Runs `handler({ actionId, data })` for an action pressed while the app is not in front. */
  async registerActionTask(handler) {
    // iOS rejects the registration without the remote-notification background mode.
    if (!isAndroid) return;
    // A task receives the native response, whose data is still the JSON text `dataString`.
    TaskManager.defineTask(ACTION_TASK_NAME, ({ data: { actionIdentifier, notification } }) =>
      handler({
        actionId: actionIdentifier,
        data: JSON.parse(notification.request.content.dataString),
      }),
    );
    await Notifications.registerTaskAsync(ACTION_TASK_NAME);
  },
};
