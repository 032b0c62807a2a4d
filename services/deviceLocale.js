import { getCalendars, getLocales } from "expo-localization";

const MONDAY_CALENDAR_WEEKDAY = 2;

export const deviceLocale = {
  read() {
    const locales = getLocales();
    const [{ firstWeekday, uses24hourClock }] = getCalendars();
    return {
      languages: locales.map((locale) => locale.languageCode),
      regionCode: locales[0].regionCode,
      // expo-localization numbers Sunday as 1; the app numbers it as 0.
      firstWeekday: (firstWeekday ?? MONDAY_CALENDAR_WEEKDAY) - 1,
      uses24HourClock: uses24hourClock ?? true,
    };
  },
};
