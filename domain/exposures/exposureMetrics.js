import { RATING_INTERVAL_MINUTES } from "../../constants/exposures";
import { sortByField } from "../../utils/collections";
import { MS_PER_MINUTE } from "../../utils/dates";

/** Returns the highest rating of `exposure`: before, during or after. */
export function getPeakSuds({ sudsBefore, sudsReadings, sudsAfter }) {
  return Math.max(sudsBefore, ...sudsReadings.map(({ suds }) => suds), sudsAfter ?? 0);
}

/** Returns the whole minutes from the start of `exposure` to `epochMs`, and never less than 0. */
export function getElapsedMinutes(exposure, epochMs) {
  return Math.max(Math.floor((epochMs - Date.parse(exposure.startAt)) / MS_PER_MINUTE), 0);
}

/** Returns the length of a finished `exposure` in whole minutes. */
export function getDurationMinutes(exposure) {
  return getElapsedMinutes(exposure, Date.parse(exposure.endAt));
}

/** Returns the index of the rating interval that contains `minute`. */
export function getIntervalIndex(minute) {
  return Math.floor(minute / RATING_INTERVAL_MINUTES);
}

/** Returns every rating of `exposure` as `{ minute, suds }`, oldest first. */
export function listRatings(exposure) {
  const { sudsBefore, sudsReadings, sudsAfter, endAt } = exposure;
  const ratings = [{ minute: 0, suds: sudsBefore }, ...sortByField(sudsReadings, "minute")];
  if (endAt === null || sudsAfter === null) return ratings;
  return [...ratings, { minute: getDurationMinutes(exposure), suds: sudsAfter }];
}

/** Returns the ratings as chart points, with a null `y` wherever an interval has no rating. */
export function listSudsPoints(exposure) {
  return listRatings(exposure).flatMap(({ minute, suds }, index, ratings) => {
    const point = { x: minute, y: suds };
    const previousMinute = ratings[index - 1]?.minute ?? minute;
    const hasGap = getIntervalIndex(minute) - getIntervalIndex(previousMinute) > 1;
    return hasGap ? [{ x: minute, y: null }, point] : [point];
  });
}
