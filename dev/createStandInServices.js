import { createFakeCrisisSource } from "./fakeCrisis";
import { createAppStateStandIn } from "./standIns/appState";
import { createAudioStandIn } from "./standIns/audio";
import { createClockStandIn } from "./standIns/clock";
import { createCryptoStandIn } from "./standIns/crypto";
import { createDeviceLocaleStandIn } from "./standIns/deviceLocale";
import { createFilesStandIn } from "./standIns/files";
import { createHapticsStandIn } from "./standIns/haptics";
import { createKeepAwakeStandIn } from "./standIns/keepAwake";
import { createKeyValueStorageStandIn } from "./standIns/keyValueStorage";
import { createLinksStandIn } from "./standIns/links";
import { createNetworkStandIn } from "./standIns/network";
import { createNotificationsStandIn } from "./standIns/notifications";
import { createPrinterStandIn } from "./standIns/printer";
import { createScreenPrivacyStandIn } from "./standIns/screenPrivacy";
import { createSecureStoreStandIn } from "./standIns/secureStore";
import { createSpeechStandIn } from "./standIns/speech";
import { timePickerStandIn } from "./standIns/timePicker";
import { createWidgetStandIn } from "./standIns/widget";

async function doNothing() {}

/** Returns an in-memory stand-in for every service. Each exposes what it was asked to do. */
export function createStandInServices() {
  return {
    AdBanner: null,
    appInfo: { version: "1.0.0" },
    appState: createAppStateStandIn(),
    audio: createAudioStandIn(),
    clock: createClockStandIn(),
    crisisSource: createFakeCrisisSource(),
    crypto: createCryptoStandIn(),
    deviceLocale: createDeviceLocaleStandIn(),
    files: createFilesStandIn(),
    haptics: createHapticsStandIn(),
    keepAwake: createKeepAwakeStandIn(),
    keyValueStorage: createKeyValueStorageStandIn(),
    links: createLinksStandIn(),
    network: createNetworkStandIn(),
    notifications: createNotificationsStandIn(),
    printer: createPrinterStandIn(),
    screenPrivacy: createScreenPrivacyStandIn(),
    secureStore: createSecureStoreStandIn(),
    speech: createSpeechStandIn(),
    systemUi: {
      keepSplashVisible: doNothing,
      hideSplash: doNothing,
      setBackgroundColor: doNothing,
    },
    timePicker: timePickerStandIn,
    widget: createWidgetStandIn(),
  };
}
