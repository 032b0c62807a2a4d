import { LOG_BRONZE_ACTION_ID, logBronzeFromReminder } from "../notifications/actions";
import { completeEndedTimers } from "../store/timerCompletion";
import { LOG_BRONZE_CLICK_ACTION } from "../widgets/HabitRow";

/**
 * Registers the notification action task and the widget task. The entry calls it at module scope,
 * because Android starts both without rendering the app.
 */
export function registerBackgroundTasks(runtime) {
  const { services, store, notificationSynchronizer, widgetUpdater } = runtime;

  // The process can be killed once the task resolves, so every write and redraw is awaited.
  async function runTask(applyAction) {
    await runtime.start();
    if (store.getState().loadStatus === "ready") {
      store.refreshToday();
      await applyAction();
      await completeEndedTimers(store);
    }
    await Promise.all([widgetUpdater.update(), notificationSynchronizer.synchronize()]);
  }

  services.notifications.registerActionTask(({ actionId, data }) =>
    runTask(async () => {
      if (actionId === LOG_BRONZE_ACTION_ID) await logBronzeFromReminder(store, data).saving;
    }),
  );
  services.widget.registerTask(({ actionId, data }) =>
    runTask(async () => {
      if (actionId === LOG_BRONZE_CLICK_ACTION) await widgetUpdater.logBronze(data.habitId);
    }),
  );
}
