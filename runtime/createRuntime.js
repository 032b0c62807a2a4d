import { createNotificationSynchronizer } from "../notifications/synchronizer";
import { createAppStore } from "../store/createAppStore";
import { selectLanguage } from "../store/settings";
import { subscribeToSelection } from "../store/subscribeToSelection";
import { createWidgetUpdater } from "../widgets/widgetUpdater";
import { createI18n } from "./createI18n";
import { deleteAllData } from "./deleteAllData";
import { startFileCleanup } from "./fileCleanup";
import { createPinLock } from "./pinLock";
import { createSoundPlayer } from "./soundPlayer";
import { startTimerCompletion } from "./timerCompletion";

/** Returns everything that runs without React, shared by the screens and the background tasks. */
export function createRuntime(services) {
  const store = createAppStore(services);
  const i18n = createI18n(selectLanguage(store.getState()));
  const core = { services, store, i18n };
  const notificationSynchronizer = createNotificationSynchronizer(core);
  const widgetUpdater = createWidgetUpdater(core);
  const pinLock = createPinLock(core);
  const soundPlayer = createSoundPlayer(core);
  let starting = null;
  let stopFunctions = [];

  function refreshDeviceLocale() {
    const deviceLocale = services.deviceLocale.read();
    const isChanged =
      JSON.stringify(deviceLocale) !== JSON.stringify(store.getState().deviceLocale);
    if (isChanged) store.setState({ deviceLocale });
  }

  function handleAppStatus(status) {
    store.flush();
    if (status !== "active") return;
    refreshDeviceLocale();
    store.refreshToday();
    notificationSynchronizer.synchronize();
  }

  async function startOnce() {
    stopFunctions = [
      // This subscription is first, so every later subscriber translates in the new language.
      subscribeToSelection(
        store,
        (state) => [selectLanguage(state)],
        (state) => i18n.changeLanguage(selectLanguage(state)),
      ),
      services.appState.subscribe(handleAppStatus),
      pinLock.start(),
      notificationSynchronizer.start(),
      widgetUpdater.start(),
      soundPlayer.start(),
      startTimerCompletion(core),
      startFileCleanup(core),
    ];
    await pinLock.load();
    await store.load();
    notificationSynchronizer.synchronize();
  }

  return {
    ...core,
    notificationSynchronizer,
    widgetUpdater,
    pinLock,
    soundPlayer,
    deleteAllData: () => deleteAllData({ ...core, pinLock, soundPlayer }),
    /** Starts the subscriptions and loads the data. Every call returns the same promise. */
    start: () => (starting ??= startOnce()),
    stop: () => stopFunctions.forEach((stop) => stop()),
  };
}
