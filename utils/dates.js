// A date is a YYYY-MM-DD string with no time zone. Dates compare with < and >.
import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";

dayjs.extend(utc);

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;
export const MINUTES_PER_DAY = 1440;
const EPOCH_WEEKDAY = 4;

// Scores and charts convert the same days thousands of times, so both directions are cached.
const dateByDayNumber = new Map();
const dayNumberByDate = new Map();

/** Returns the number of days from 1970-01-01 to `date`. */
export function toDayNumber(date) {
  let dayNumber = dayNumberByDate.get(date);
  if (dayNumber === undefined) {
    dayNumber = Date.parse(date) / MS_PER_DAY;
    dayNumberByDate.set(date, dayNumber);
  }
  return dayNumber;
}

export function fromDayNumber(dayNumber) {
  let date = dateByDayNumber.get(dayNumber);
  if (date === undefined) {
    date = new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
    dateByDayNumber.set(dayNumber, date);
  }
  return date;
}

export function addDays(date, dayCount) {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns `endDate` minus `startDate`, in days. */
export function countDaysBetween(startDate, endDate) {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date) {
  return (((toDayNumber(date) + EPOCH_WEEKDAY) % 7) + 7) % 7;
}

/** Returns the seven weekday numbers in display order. */
export function listWeekdays(firstWeekday) {
  return Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
}

/** Returns the dates from `startDate` to `endDate`, both inclusive. */
export function listDates(startDate, endDate) {
  const dates = [];
  const endDayNumber = toDayNumber(endDate);
  for (let dayNumber = toDayNumber(startDate); dayNumber <= endDayNumber; dayNumber += 1) {
    dates.push(fromDayNumber(dayNumber));
  }
  return dates;
}

/** Returns the `dayCount` dates that end on `endDate`, oldest first. */
export function listRecentDates(endDate, dayCount) {
  return listDates(addDays(endDate, 1 - dayCount), endDate);
}

/** Returns the YYYY-MM prefix of a date or an ISO timestamp. */
export function getMonth(dateOrTimestamp) {
  return dateOrTimestamp.slice(0, 7);
}

export function addMonths(month, monthCount) {
  return dayjs.utc(`${month}-01`).add(monthCount, "month").format("YYYY-MM");
}

export function listMonthDates(month) {
  return listDates(`${month}-01`, dayjs.utc(`${month}-01`).endOf("month").format("YYYY-MM-DD"));
}
