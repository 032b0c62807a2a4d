import { sum } from "simple-statistics";
import { ACTIVITY_COLLECTIONS, listActivityLevels } from "../domain/insights/activity";
import { sortByField } from "../utils/collections";
import { addDays, getMonth, listRecentDates, toDayNumber } from "../utils/dates";
import { memoizeByIdentity } from "../utils/memoize";
import { selectHabitHistory } from "./habitHistories";
import { createRecordDayGetter, selectRecords } from "./records";

const HEATMAP_DAY_COUNT = 365;
const WEEK_DAY_COUNT = 7;
// A record's day is at most this far from the UTC date that selects its partition.
const PARTITION_MARGIN_DAYS = 2;

const getPartitionCache = memoizeByIdentity(() => new Map());

// Converting timestamps to dates is most of this module's work, so it is cached per partition.
function listDayNumbers(state, name, records) {
  const cache = getPartitionCache(records);
  const cacheKey = `${state.timeZone} ${state.settings.dayStartTime}`;
  if (!cache.has(cacheKey)) {
    cache.set(cacheKey, records.map(createRecordDayGetter(state, name)));
  }
  return cache.get(cacheKey);
}

/** Returns how many records of the collections `names` are on each of the consecutive `dates`. */
function countRecordsByDay(state, names, dates) {
  const dayCount = dates.length;
  const counts = new Array(dayCount).fill(0);
  const startDayNumber = toDayNumber(dates[0]);
  const startMonth = getMonth(addDays(dates[0], -PARTITION_MARGIN_DAYS));
  const endMonth = getMonth(addDays(dates.at(-1), PARTITION_MARGIN_DAYS));
  for (const name of names) {
    // A sleep entry is written on the morning after its nightOf.
    const firstDayNumber = name === "sleepEntries" ? startDayNumber - 1 : startDayNumber;
    for (const [month, records] of Object.entries(state[name].partitions)) {
      if (month < startMonth || month > endMonth) continue;
      for (const dayNumber of listDayNumbers(state, name, records)) {
        const index = dayNumber - firstDayNumber;
        if (index >= 0 && index < dayCount) counts[index] += 1;
      }
    }
  }
  return counts;
}

function countActiveDays(totals) {
  return totals.filter((total) => total > 0).length;
}

/** Returns the heatmap `days` of the past year, `activeDayCount` and `firstActiveDate`. */
export function deriveActivityHeatmap(state) {
  const dates = listRecentDates(state.today, HEATMAP_DAY_COUNT);
  const totals = countRecordsByDay(state, ACTIVITY_COLLECTIONS, dates);
  return {
    days: listActivityLevels({ dates, totals, freezes: selectRecords(state, "graceFreezes") }),
    activeDayCount: countActiveDays(totals),
    firstActiveDate: dates.find((_, index) => totals[index] > 0) ?? state.today,
  };
}

function findMostLoggedHabit(state, dates) {
  const loggedHabits = selectRecords(state, "habits").map((habit) => {
    const { tierByDate } = selectHabitHistory(state, habit.id);
    return { habit, dayCount: dates.filter((date) => tierByDate.has(date)).length };
  });
  return sortByField(loggedHabits, "dayCount").findLast(({ dayCount }) => dayCount > 0);
}

/** Returns what was recorded in the seven days that end `weeksAgo` weeks before today. */
export function deriveWeeklyReview(state, weeksAgo) {
  const endDate = addDays(state.today, -weeksAgo * WEEK_DAY_COUNT);
  const dates = listRecentDates(endDate, WEEK_DAY_COUNT);
  const countRecords = (name) => ({ name, count: sum(countRecordsByDay(state, [name], dates)) });
  return {
    startDate: dates[0],
    endDate,
    activeDayCount: countActiveDays(countRecordsByDay(state, ACTIVITY_COLLECTIONS, dates)),
    mostLoggedHabit: findMostLoggedHabit(state, dates),
    recordCounts: ACTIVITY_COLLECTIONS.map(countRecords).filter(({ count }) => count > 0),
  };
}
