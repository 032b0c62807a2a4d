import { addDays, MS_PER_DAY, MS_PER_MINUTE, toDayNumber } from "./dates";
import { getLocalDate, getLocalTime, toMinuteOfDay } from "./times";

const DATE_STYLES = {
  full: { weekday: "long", day: "numeric", month: "long" },
  long: { day: "numeric", month: "long", year: "numeric" },
  medium: { day: "numeric", month: "short", year: "numeric" },
  short: { day: "numeric", month: "short" },
  weekdayAndDate: { weekday: "short", day: "numeric", month: "short" },
  weekday: { weekday: "long" },
  weekdayShort: { weekday: "short" },
  weekdayNarrow: { weekday: "narrow" },
  month: { month: "long" },
  monthShort: { month: "short" },
  monthShortAndYear: { month: "short", year: "numeric" },
  monthAndYear: { month: "long", year: "numeric" },
};
const REFERENCE_SUNDAY = "2023-01-01";

const intlFormatters = new Map();

function getIntlFormatter(cacheKey, createFormatter) {
  if (!intlFormatters.has(cacheKey)) intlFormatters.set(cacheKey, createFormatter());
  return intlFormatters.get(cacheKey);
}

/** Returns the date, time and number formatters for one language and one set of device settings. */
export function createFormatters({
  t,
  languageTag,
  uses24HourClock,
  timeZone,
  dayStartTime,
  today,
}) {
  /** `style` is a key of DATE_STYLES. */
  function formatDate(date, style = "medium") {
    return getIntlFormatter(
      `${languageTag}/date/${style}`,
      () => new Intl.DateTimeFormat(languageTag, { ...DATE_STYLES[style], timeZone: "UTC" }),
    ).format(toDayNumber(date) * MS_PER_DAY);
  }

  /** Returns "Today", "Yesterday" or the date, with its year when that is not the current one. */
  function formatRelativeDate(date) {
    if (date === today) return t("common:today");
    if (date === addDays(today, -1)) return t("common:yesterday");
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? "weekdayAndDate" : "medium");
  }

  function formatTime(time) {
    const clockOptions = uses24HourClock
      ? { hour: "2-digit", hourCycle: "h23" }
      : { hour: "numeric", hourCycle: "h12" };
    return getIntlFormatter(
      `${languageTag}/time/${uses24HourClock}`,
      () =>
        new Intl.DateTimeFormat(languageTag, {
          ...clockOptions,
          minute: "2-digit",
          timeZone: "UTC",
        }),
    ).format(toMinuteOfDay(time) * MS_PER_MINUTE);
  }

  function formatTimestampTime(timestamp) {
    return formatTime(getLocalTime(Date.parse(timestamp), timeZone));
  }

  function formatTimestamp(timestamp) {
    const date = formatRelativeDate(
      getLocalDate(Date.parse(timestamp), { timeZone, dayStartTime }),
    );
    return t("common:dateAndTime", { date, time: formatTimestampTime(timestamp) });
  }

  function formatNumber(value, maximumFractionDigits = 0) {
    return getIntlFormatter(
      `${languageTag}/number/${maximumFractionDigits}`,
      () => new Intl.NumberFormat(languageTag, { maximumFractionDigits }),
    ).format(value);
  }

  /** `percent` is on the 0 to 100 scale. */
  function formatPercent(percent, maximumFractionDigits = 0) {
    return t("common:units.percent", { value: formatNumber(percent, maximumFractionDigits) });
  }

  function formatDuration(minuteCount) {
    const hours = Math.floor(Math.round(minuteCount) / 60);
    const minutes = Math.round(minuteCount) % 60;
    if (hours === 0) return t("common:units.minutes", { minutes });
    if (minutes === 0) return t("common:units.hours", { hours });
    return t("common:units.hoursAndMinutes", { hours, minutes });
  }

  return {
    formatDate,
    formatRelativeDate,
    formatWeekday: (weekday, style = "weekday") =>
      formatDate(addDays(REFERENCE_SUNDAY, weekday), style),
    formatTime,
    formatTimestampTime,
    formatTimestamp,
    formatNumber,
    formatPercent,
    formatDuration,
  };
}

/** Returns `secondCount` as m:ss, or as h:mm:ss from one hour. */
export function formatTimerValue(secondCount) {
  const hours = Math.floor(secondCount / 3600);
  const minutes = String(Math.floor(secondCount / 60) % 60);
  const seconds = String(secondCount % 60).padStart(2, "0");
  return hours > 0 ? `${hours}:${minutes.padStart(2, "0")}:${seconds}` : `${minutes}:${seconds}`;
}
