import { addDays } from "../../utils/dates";
import { findFreeze } from "../grace/freezes";
import { getFirstScheduleDays, getFirstTrackedDate, getStartDate, isScheduled } from "./schedule";
import { PERCENT_BY_TIER } from "./tiers";

const WINDOW_DAY_COUNT = 30;
const MAX_DAYS_AGO = WINDOW_DAY_COUNT - 1;
const PADDED_WEEK_COUNT = 3;

/** A day is eligible when it is scheduled and unfrozen, or is the logged first day of a freeze. */
export function isEligibleDay({ habit, tierByDate, freezes }, date) {
  if (!isScheduled(habit, date)) return false;
  const freeze = findFreeze(freezes, date);
  return !freeze || (freeze.startDate === date && tierByDate.has(date));
}

function getDayPercent(tierByDate, date) {
  return PERCENT_BY_TIER[tierByDate.get(date)] ?? 0;
}

function collectPercents(input, percents, { fromDate, untilDate }) {
  let date = fromDate;
  while (date >= untilDate && percents.length < WINDOW_DAY_COUNT) {
    if (isEligibleDay(input, date)) percents.push(getDayPercent(input.tierByDate, date));
    date = addDays(date, -1);
  }
  return date;
}

/** Returns the values of the newest eligible days before `date`, newest first. */
function listPercentsBefore(input, date) {
  const percents = [];
  const fromDate = collectPercents(input, percents, {
    fromDate: addDays(date, -1),
    untilDate: getStartDate(input.habit),
  });
  // getFirstTrackedDate scans every log, so it runs only when the window is not yet full.
  if (percents.length < WINDOW_DAY_COUNT) {
    const untilDate = getFirstTrackedDate(input.habit, input.tierByDate);
    collectPercents(input, percents, { fromDate, untilDate });
  }
  return percents;
}

function getPaddedDayCount(habit) {
  return getFirstScheduleDays(habit).length * PADDED_WEEK_COUNT;
}

// daysAgo is the index among eligible days, so a freeze does not change the weights.
// The weight 1 + (29 - daysAgo) / 29 is multiplied by 29 to keep the sums exact.
function computeWeightedScore(percents, paddedDayCount) {
  const dayCount = Math.min(Math.max(percents.length, paddedDayCount), WINDOW_DAY_COUNT);
  let weightedSum = 0;
  let weightSum = 0;
  for (let daysAgo = 0; daysAgo < dayCount; daysAgo += 1) {
    const weight = 2 * MAX_DAYS_AGO - daysAgo;
    weightedSum += (percents[daysAgo] ?? 0) * weight;
    weightSum += weight;
  }
  return Math.round(weightedSum / weightSum);
}

function getScoredDate({ freezes, today }) {
  return findFreeze(freezes, today)?.startDate ?? today;
}

/**
 * Returns the score of `habit` on `today`: an integer from 0 to 100, or null with no eligible day.
 * `tierByDate` is a Map from date to tier. docs/rules/habits.md states the rules.
 */
export function computeConsistencyScore(input) {
  const { habit, tierByDate } = input;
  const scoredDate = getScoredDate(input);
  const paddedDayCount = getPaddedDayCount(habit);
  const percents = listPercentsBefore(input, scoredDate);
  const scoreBefore = percents.length > 0 ? computeWeightedScore(percents, paddedDayCount) : null;
  if (!tierByDate.has(scoredDate) || !isEligibleDay(input, scoredDate)) return scoreBefore;

  const percentsWithToday = [getDayPercent(tierByDate, scoredDate), ...percents];
  return Math.max(scoreBefore ?? 0, computeWeightedScore(percentsWithToday, paddedDayCount));
}

/** Returns whether the score is still padded with empty days. */
export function isScoreBuilding(input) {
  const scoredDate = getScoredDate(input);
  const isCounted = input.tierByDate.has(scoredDate) && isEligibleDay(input, scoredDate);
  const eligibleDayCount = listPercentsBefore(input, scoredDate).length + (isCounted ? 1 : 0);
  return eligibleDayCount < getPaddedDayCount(input.habit);
}
