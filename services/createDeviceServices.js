import { appInfo } from "./appInfo";
import { appState } from "./appState";
import { createAudio } from "./audio";
import { clock } from "./clock";
import { createCrisisSource } from "./crisisSource";
import { crypto } from "./crypto";
import { deviceLocale } from "./deviceLocale";
import { files } from "./files";
import { haptics } from "./haptics";
import { keepAwake } from "./keepAwake";
import { keyValueStorage } from "./keyValueStorage";
import { links } from "./links";
import { network } from "./network";
import { notifications } from "./notifications";
import { printer } from "./printer";
import { screenPrivacy } from "./screenPrivacy";
import { secureStore } from "./secureStore";
import { speech } from "./speech";
import { systemUi } from "./systemUi";
import { timePicker } from "./timePicker";
import { widget } from "./widget";

/** Returns the real adapter for every device capability. */
export function createDeviceServices() {
  return {
    // The ad network is chosen at release; docs/release.md describes the component to put here.
    AdBanner: null,
    appInfo,
    appState,
    audio: createAudio(),
    clock,
    crisisSource: createCrisisSource(appInfo.crisisLookupUrl),
    crypto,
    deviceLocale,
    files,
    haptics,
    keepAwake,
    keyValueStorage,
    links,
    network,
    notifications,
    printer,
    screenPrivacy,
    secureStore,
    speech,
    systemUi,
    timePicker,
    widget,
  };
}
