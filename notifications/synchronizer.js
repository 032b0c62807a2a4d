import { subscribeToSelection } from "../store/subscribeToSelection";
import {
  CHANNEL_IDS,
  listExpectedNotifications,
  selectNotificationInputs,
} from "./expectedNotifications";

// The system drops a date that has passed by the time it handles the request.
const MIN_LEAD_TIME_MS = 2000;

/** Keeps the system's scheduled notifications equal to listExpectedNotifications. */
export function createNotificationSynchronizer({ services, store, i18n }) {
  const { notifications, clock } = services;
  let lastRun = Promise.resolve();
  let configuredLanguage = null;

  async function configureChannels() {
    if (configuredLanguage === i18n.language) return;
    const channels = CHANNEL_IDS.map((id) => ({
      id,
      name: i18n.t(`notifications:channels.${id}`),
    }));
    await notifications.configure({ channels });
    configuredLanguage = i18n.language;
  }

  async function applyExpectedNotifications() {
    const state = store.getState();
    if (state.loadStatus !== "ready") return;
    await configureChannels();
    const nowMs = clock.getNowMs();
    const expected = listExpectedNotifications({ state, t: i18n.t, nowMs });
    const scheduled = await notifications.listScheduled();
    for (const { id } of scheduled) {
      if (!expected.some((notification) => notification.id === id)) await notifications.cancel(id);
    }
    for (const notification of expected) {
      // Android does not recompute a daily trigger after travel, so the zone is in the signature.
      const signature = JSON.stringify([notification, state.timeZone]);
      const isScheduled = scheduled.some((other) => other.signature === signature);
      const isTooSoon = notification.trigger.epochMs < nowMs + MIN_LEAD_TIME_MS;
      if (!isScheduled && !isTooSoon) await notifications.schedule({ ...notification, signature });
    }
  }

  // A failed run is repeated on the next change and on foreground.
  function enqueue(task) {
    lastRun = lastRun.then(task).catch((error) => console.warn(error));
    return lastRun;
  }

  const synchronize = () => enqueue(applyExpectedNotifications);

  return {
    synchronize,
    start: () => subscribeToSelection(store, selectNotificationInputs, synchronize),
    refreshPermission: () =>
      enqueue(async () => {
        store.setState({ notificationPermission: await notifications.getPermission() });
      }),
  };
}
