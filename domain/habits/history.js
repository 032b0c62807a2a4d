import { addDays, countDaysBetween, listDates, listRecentDates } from "../../utils/dates";
import { isFrozen } from "../grace/freezes";
import { computeConsistencyScore, isEligibleDay } from "./consistencyScore";
import { getFirstTrackedDate, getStartDate, isScheduled } from "./schedule";

const MIN_MISSED_DAYS_FOR_WELCOME = 3;

// Every `input` below is `{ habit, tierByDate, freezes, today }`.

/** Returns `{ date, level }` for the last `dayCount` days. `level` is a tier, "frozen" or null. */
export function listDayLevels({ tierByDate, freezes, today }, dayCount) {
  return listRecentDates(today, dayCount).map((date) => ({
    date,
    level: tierByDate.get(date) ?? (isFrozen(freezes, date) ? "frozen" : null),
  }));
}

/** Returns `{ date, score }` for the last `dayCount` days, from the habit's first day at most. */
export function listScores(input, dayCount) {
  const firstDate = getFirstTrackedDate(input.habit, input.tierByDate);
  return listRecentDates(input.today, dayCount)
    .filter((date) => date >= firstDate)
    .map((date) => ({ date, score: computeConsistencyScore({ ...input, today: date }) }));
}

/** Counts the logs whose previous eligible day was missed. */
export function countResumptions(input) {
  const { habit, tierByDate, today } = input;
  let resumptionCount = 0;
  let isAfterMiss = false;
  for (const date of listDates(getFirstTrackedDate(habit, tierByDate), today)) {
    if (tierByDate.has(date)) {
      if (isAfterMiss) resumptionCount += 1;
      isAfterMiss = false;
    } else if (isEligibleDay(input, date)) {
      isAfterMiss = true;
    }
  }
  return resumptionCount;
}

/** Returns whether nothing is logged since several days on which some habit was eligible. */
export function isReturningAfterAbsence(inputs) {
  let missedDayCount = 0;
  let date = inputs[0]?.today;
  const isTracked = ({ habit }) => countDaysBetween(getStartDate(habit), date) >= 0;
  while (inputs.some(isTracked) && missedDayCount < MIN_MISSED_DAYS_FOR_WELCOME) {
    if (inputs.some(({ tierByDate }) => tierByDate.has(date))) return false;
    const isMissed = (input) =>
      date < input.today && isTracked(input) && isEligibleDay(input, date);
    if (inputs.some(isMissed)) missedDayCount += 1;
    date = addDays(date, -1);
  }
  return missedDayCount >= MIN_MISSED_DAYS_FOR_WELCOME;
}

/** Returns how many habits are logged on `date`, out of those logged or due on it. */
export function countDayProgress(inputs, date) {
  const isLogged = ({ tierByDate }) => tierByDate.has(date);
  const isDue = ({ habit }) => getStartDate(habit) <= date && isScheduled(habit, date);
  return {
    loggedCount: inputs.filter(isLogged).length,
    totalCount: inputs.filter((input) => isLogged(input) || isDue(input)).length,
  };
}
