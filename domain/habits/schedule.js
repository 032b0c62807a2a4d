import { addDays, getWeekday } from "../../utils/dates";

export function getStartDate(habit) {
  return habit.startDate ?? habit.createdAt.slice(0, 10);
}

/** Returns the earlier of the habit's start date and its first log. */
export function getFirstTrackedDate(habit, tierByDate) {
  let firstDate = getStartDate(habit);
  for (const date of tierByDate.keys()) {
    if (date < firstDate) firstDate = date;
  }
  return firstDate;
}

function getCurrentScheduleDays(habit) {
  return habit.archived ? [] : habit.scheduleDays;
}

export function getFirstScheduleDays(habit) {
  const firstEntry = habit.scheduleHistory?.find((entry) => entry.scheduleDays.length > 0);
  return (firstEntry ?? habit).scheduleDays;
}

/** Uses the schedule that applied on `date`. Archived days are unscheduled. */
export function isScheduled(habit, date) {
  const entry = habit.scheduleHistory?.find(({ untilDate }) => date <= untilDate);
  return (entry?.scheduleDays ?? getCurrentScheduleDays(habit)).includes(getWeekday(date));
}

function hasSameWeekdays(first, second) {
  return first.length === second.length && first.every((weekday) => second.includes(weekday));
}

/** Returns `habit` with `changes`. A change to scheduleDays or archived applies from `today` on. */
export function applyHabitChanges({ habit, changes, tierByDate, today }) {
  const changedHabit = { ...habit, ...changes };
  const scheduleDays = getCurrentScheduleDays(habit);
  if (hasSameWeekdays(scheduleDays, getCurrentScheduleDays(changedHabit))) return changedHabit;

  const untilDate = addDays(today, -1);
  const lastEntry = habit.scheduleHistory.at(-1);
  const hasUnrecordedDays = lastEntry
    ? lastEntry.untilDate < untilDate
    : getFirstTrackedDate(habit, tierByDate) <= untilDate;
  if (!hasUnrecordedDays) return changedHabit;
  return {
    ...changedHabit,
    scheduleHistory: [...habit.scheduleHistory, { untilDate, scheduleDays }],
  };
}
