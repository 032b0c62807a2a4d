import { ACTIVITY_COLLECTIONS, listActivityLevels } from "../domain/insights/activity";
import { sortByField } from "../utils/collections";
import { addDays, listRecentDates, toDayNumber } from "../utils/dates";
import { selectHabitHistory } from "./habitHistories";
import { getRecordDate, listRecordsInRange, selectRecords } from "./records";

const HEATMAP_DAY_COUNT = 365;
const WEEK_DAY_COUNT = 7;

// A sleep entry is written on the morning after its nightOf.
function getOffsetDays(name) {
  return name === "sleepEntries" ? 1 : 0;
}

function listActivityRecords(state, name, dates) {
  return listRecordsInRange(state, name, {
    startDate: addDays(dates[0], -getOffsetDays(name)),
    endDate: addDays(dates.at(-1), -getOffsetDays(name)),
  });
}

/** Returns the number of records of all ACTIVITY_COLLECTIONS on each of the consecutive `dates`. */
function countRecordsByDay(state, dates) {
  const totals = dates.map(() => 0);
  // habitHistories is already indexed by date, which is faster than reading habitLogs.
  for (const { tierByDate } of state.habitHistories.values()) {
    for (let index = 0; index < dates.length; index += 1) {
      if (tierByDate.has(dates[index])) totals[index] += 1;
    }
  }
  for (const name of ACTIVITY_COLLECTIONS.filter((other) => other !== "habitLogs")) {
    const startDayNumber = toDayNumber(dates[0]) - getOffsetDays(name);
    for (const record of listActivityRecords(state, name, dates)) {
      totals[toDayNumber(getRecordDate(state, name, record)) - startDayNumber] += 1;
    }
  }
  return totals;
}

function countActiveDays(totals) {
  return totals.filter((total) => total > 0).length;
}

/** Returns the heatmap `days` of the past year, `activeDayCount` and `firstActiveDate`. */
export function deriveActivityHeatmap(state) {
  const dates = listRecentDates(state.today, HEATMAP_DAY_COUNT);
  const totals = countRecordsByDay(state, dates);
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
  const countRecords = (name) => ({ name, count: listActivityRecords(state, name, dates).length });
  return {
    startDate: dates[0],
    endDate,
    activeDayCount: countActiveDays(countRecordsByDay(state, dates)),
    mostLoggedHabit: findMostLoggedHabit(state, dates),
    recordCounts: ACTIVITY_COLLECTIONS.map(countRecords).filter(({ count }) => count > 0),
  };
}
