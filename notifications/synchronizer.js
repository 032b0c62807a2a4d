import { subscribeToSelection } from "../store/subscribeToSelection";
import { createSerialTask } from "../utils/createSerialTask";
import { listCategories } from "./actions";
import {
  CHANNEL_IDS,
  listExpectedNotifications,
  selectNotificationInputs,
} from "./expectedNotifications";
import { HABIT_CATEGORY_ID } from "./habitReminders";
import { hasTriggerPassed } from "./triggers";

// The system drops a date that has passed by the time it handles the request.
const MIN_LEAD_TIME_MS = 2000;

function createSignatureSet(notifications) {
  return new Set(notifications.map(({ signature }) => signature));
}

/** Keeps the system's scheduled notifications equal to listExpectedNotifications. */
export function createNotificationSynchronizer({ services, store, i18n }) {
  const { notifications, appState } = services;
  let configuredLanguage = null;
  // Android still lists a notification whose alarm was removed by a force stop, so each launch
  // schedules everything once.
  let isScheduleInvalid = true;

  async function readPermission() {
    const notificationPermission = await notifications.getPermission();
    if (notificationPermission !== store.getState().notificationPermission) {
      store.setState({ notificationPermission });
    }
  }

  async function configureNotifications() {
    const { language, t } = i18n;
    if (configuredLanguage === language) return;
    await notifications.configure({
      channels: CHANNEL_IDS.map((id) => ({ id, name: t(`notifications:channels.${id}`) })),
      categories: listCategories(t),
    });
    configuredLanguage = language;
  }

  function listSignedNotifications() {
    store.refreshToday();
    const state = store.getState();
    const options = { nowMs: store.getNowMs(), maxCount: notifications.maxScheduledCount };
    return listExpectedNotifications({ state, t: i18n.t, ...options }).map((notification) => ({
      ...notification,
      // Android does not recompute a daily trigger after travel, so the zone is in the signature.
      signature: JSON.stringify([notification, state.timeZone]),
    }));
  }

  async function cancelObsolete(scheduled, expectedSignatures) {
    for (const { id, signature, epochMs } of scheduled) {
      // An inexact alarm is delivered late, possibly after its timer was completed in the background.
      const isAwaitingDelivery = appState.getStatus() !== "active" && epochMs <= store.getNowMs();
      if (!expectedSignatures.has(signature) && !isAwaitingDelivery) await notifications.cancel(id);
    }
  }

  async function scheduleMissing(expected, scheduled) {
    const isFullRun = isScheduleInvalid && appState.getStatus() === "active";
    const scheduledSignatures = createSignatureSet(isFullRun ? [] : scheduled);
    for (const notification of expected) {
      const isTooSoon = hasTriggerPassed(notification.trigger, store.getNowMs() + MIN_LEAD_TIME_MS);
      if (!scheduledSignatures.has(notification.signature) && !isTooSoon) {
        await notifications.schedule(notification);
      }
    }
    if (isFullRun) isScheduleInvalid = false;
  }

  async function dismissObsoleteHabitReminders(expectedSignatures) {
    const obsoleteReminders = (await notifications.listPresented()).filter(
      ({ categoryId, signature }) =>
        categoryId === HABIT_CATEGORY_ID && !expectedSignatures.has(signature),
    );
    // A reminder stays until its log is stored, so that a failed action can be pressed again.
    if (obsoleteReminders.length === 0 || !(await store.flush())) return;
    for (const { id } of obsoleteReminders) await notifications.dismiss(id);
  }

  // A failed run is repeated on the next change and on foreground.
  const synchronize = createSerialTask(async () => {
    await readPermission();
    if (store.getState().loadStatus !== "ready") return;
    await configureNotifications();
    const scheduled = await notifications.listScheduled();
    const expected = listSignedNotifications();
    const expectedSignatures = createSignatureSet(expected);
    await cancelObsolete(scheduled, expectedSignatures);
    await scheduleMissing(expected, scheduled);
    await dismissObsoleteHabitReminders(expectedSignatures);
  });

  return {
    synchronize,
    start: () => subscribeToSelection(store, selectNotificationInputs, synchronize),
    /** Makes the next run in the foreground schedule every notification again. */
    invalidateSchedule() {
      isScheduleInvalid = true;
    },
  };
}
