import * as Notifications from "expo-notifications";

const { SchedulableTriggerInputTypes: TriggerType } = Notifications;

function toPermission({ granted, canAskAgain, status }) {
  if (granted) return "granted";
  return status === "undetermined" && canAskAgain ? "undetermined" : "denied";
}

// A trigger with a channelId and no valid `type` fires at once.
function toNativeTrigger({ trigger, channelId }) {
  return trigger.type === "daily"
    ? { type: TriggerType.DAILY, hour: trigger.hour, minute: trigger.minute, channelId }
    : { type: TriggerType.DATE, date: trigger.epochMs, channelId };
}

export const notifications = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),

  async configure({ channels }) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    for (const { id, name } of channels) {
      const importance = Notifications.AndroidImportance.HIGH;
      await Notifications.setNotificationChannelAsync(id, { name, importance });
    }
  },

  async listScheduled() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      id: identifier,
      signature: content.data?.signature,
    }));
  },

  /** Replaces any scheduled notification with the same id. */
  schedule: (notification) =>
    Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: {
        title: notification.title,
        body: notification.body,
        sound: true,
        data: { ...notification.data, signature: notification.signature },
      },
      trigger: toNativeTrigger(notification),
    }),

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  /** Removes every scheduled notification and every one that is on screen. */
  async removeAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
