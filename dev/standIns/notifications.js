function toSummary({ id, categoryId, signature, trigger }) {
  return { id, categoryId, signature, epochMs: trigger.epochMs };
}

/**
 * `permission` is the current state; `requestResult` is what the user answers when asked.
 * `deliver`, `press` and `pressInBackground` simulate the system and the user.
 */
export function createNotificationsStandIn({ permission = "undetermined" } = {}) {
  const scheduledById = new Map();
  const presentedById = new Map();
  let responseListener = null;
  let launchResponse = null;
  let actionHandler = null;

  const notifications = {
    permission,
    requestResult: "granted",
    scheduledById,
    presentedById,
    configuration: null,
    exactAlarmSettingsOpenCount: 0,
    maxScheduledCount: 60,
    hasExactAlarmSetting: true,
    async openExactAlarmSettings() {
      notifications.exactAlarmSettingsOpenCount += 1;
    },
    getPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === "undetermined") {
        notifications.permission = notifications.requestResult;
      }
      return notifications.permission;
    },
    async configure(configuration) {
      notifications.configuration = configuration;
    },
    listScheduled: async () => [...scheduledById.values()].map(toSummary),
    listPresented: async () => [...presentedById.values()].map(toSummary),
    schedule: async (notification) => scheduledById.set(notification.id, notification),
    cancel: async (id) => scheduledById.delete(id),
    dismiss: async (id) => presentedById.delete(id),
    async removeAll() {
      scheduledById.clear();
      presentedById.clear();
    },
    subscribeToResponses(listener) {
      responseListener = listener;
      if (launchResponse) listener(launchResponse);
      launchResponse = null;
      return () => (responseListener = null);
    },
    async registerActionTask(handler) {
      actionHandler = handler;
    },

    deliver(id) {
      const notification = scheduledById.get(id);
      presentedById.set(id, notification);
      if (notification.trigger.type === "date") scheduledById.delete(id);
    },
    press(id, actionId = null) {
      const response = { actionId, data: presentedById.get(id).data };
      presentedById.delete(id);
      if (responseListener) responseListener(response);
      else launchResponse = response;
    },
    pressInBackground: (id, actionId) =>
      actionHandler({ actionId, data: presentedById.get(id).data }),
  };
  return notifications;
}
