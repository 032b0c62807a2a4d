import { getCalendars } from "expo-localization";

export const clock = {
  getNowMs: () => Date.now(),
  // The system is asked each time because on Hermes `Date` can keep the previous zone after travel.
  getTimeZone: () => getCalendars()[0].timeZone,
};
