import { createNotificationsStandIn } from "../../dev/standIns/notifications";
import { registerBackgroundTasks } from "../../runtime/registerBackgroundTasks";
import { createTestRuntime } from "./createTestRuntime";

/** Returns the createTestServices `options` with notification permission granted. */
export function grantNotifications(options) {
  const notifications = createNotificationsStandIn({ permission: "granted" });
  return { ...options, services: { notifications } };
}

/** Returns the scheduled notifications whose id starts with `prefix`, in scheduling order. */
export function listScheduled({ services }, prefix = "") {
  return [...services.notifications.scheduledById.values()].filter(({ id }) =>
    id.startsWith(prefix),
  );
}

export function listScheduledIds(runtime, prefix) {
  return listScheduled(runtime, prefix).map(({ id }) => id);
}

/** Returns an unstarted runtime with its tasks registered, as Android creates one with no UI. */
export function createHeadlessRuntime(services) {
  services.appState.setStatus("background");
  const runtime = createTestRuntime(services);
  registerBackgroundTasks(runtime);
  return runtime;
}

/** Stops `runtime` and returns a headless one on the same services, at the timestamp `now`. */
export function restartHeadless(runtime, now) {
  runtime.stop();
  jest.setSystemTime(new Date(now));
  return createHeadlessRuntime(runtime.services);
}
