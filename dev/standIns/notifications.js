/** `permission` is the current state; `requestResult` is what the user answers when asked. */
export function createNotificationsStandIn({ permission = "undetermined" } = {}) {
  const scheduledById = new Map();
  const notifications = {
    permission,
    requestResult: "granted",
    scheduledById,
    getPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === "undetermined") {
        notifications.permission = notifications.requestResult;
      }
      return notifications.permission;
    },
    async configure() {},
    listScheduled: async () =>
      [...scheduledById.values()].map(({ id, signature }) => ({ id, signature })),
    schedule: async (notification) => scheduledById.set(notification.id, notification),
    removeAll: async () => scheduledById.clear(),
    cancel: async (id) => scheduledById.delete(id),
  };
  return notifications;
}
