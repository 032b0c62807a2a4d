import { DEFAULT_LANGUAGE, LANGUAGES } from "../constants/languages";
import { putDocument } from "./changes";

export function updateSettings(store, changes) {
  return store.commit([putDocument("settings", { ...store.getState().settings, ...changes })]);
}

export function updateDeviceSettings(store, changes) {
  const { deviceSettings } = store.getState();
  return store.commit([putDocument("deviceSettings", { ...deviceSettings, ...changes })]);
}

export function selectLanguage({ settings, deviceLocale }) {
  const deviceLanguage = deviceLocale.languages.find((language) => LANGUAGES.includes(language));
  return settings.locale ?? deviceLanguage ?? DEFAULT_LANGUAGE;
}

/** Returns the BCP 47 tag for formatting: the app's language with the device's region. */
export function selectLanguageTag(state) {
  const { regionCode } = state.deviceLocale;
  return regionCode ? `${selectLanguage(state)}-${regionCode}` : selectLanguage(state);
}

/** Returns the arguments of createFormatters, except `t`. */
export function selectFormatOptions(state) {
  const { deviceLocale, timeZone, today } = state;
  const { uses24HourClock } = deviceLocale;
  const { dayStartTime } = state.settings;
  return { languageTag: selectLanguageTag(state), uses24HourClock, timeZone, dayStartTime, today };
}
