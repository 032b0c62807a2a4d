import { MAX_ACTIVE_HABIT_COUNT } from "../constants/limits";
import { applyHabitChanges } from "../domain/habits/schedule";
import { sortByField } from "../utils/collections";
import { memoizeByIdentity } from "../utils/memoize";
import { putRecord } from "./changes";
import { selectHabitHistory } from "./habitHistories";
import { saveRecord, selectRecord, selectRecords } from "./records";

const splitHabits = memoizeByIdentity((habits) => {
  const orderedHabits = sortByField(habits, "order");
  return {
    active: orderedHabits.filter((habit) => !habit.archived),
    archived: orderedHabits.filter((habit) => habit.archived),
  };
});

/** Returns the habits that are not archived, in the user's order. */
export function selectActiveHabits(state) {
  return splitHabits(selectRecords(state, "habits")).active;
}

export function selectArchivedHabits(state) {
  return splitHabits(selectRecords(state, "habits")).archived;
}

export function isHabitLimitReached(state) {
  return selectActiveHabits(state).length >= MAX_ACTIVE_HABIT_COUNT;
}

/** Returns the argument of computeConsistencyScore for `habit`. */
export function getScoreInput(state, habit) {
  const { tierByDate } = selectHabitHistory(state, habit.id);
  return { habit, tierByDate, freezes: selectRecords(state, "graceFreezes"), today: state.today };
}

/** Returns a new habit record, last in the user's order, for the habitFormSchema `values`. */
export function createHabitRecord(store, values) {
  const orders = selectRecords(store.getState(), "habits").map((habit) => habit.order);
  return {
    id: store.createId(),
    createdAt: store.getTimestamp(),
    startDate: store.refreshToday(),
    order: Math.max(-1, ...orders) + 1,
    ...values,
  };
}

export function addHabit(store, values) {
  return saveRecord(store, "habits", createHabitRecord(store, values));
}

export function updateHabit(store, habitId, changes) {
  const today = store.refreshToday();
  const habit = selectRecord(store.getState(), "habits", habitId);
  // Undo in a toast can outlive the habit.
  if (!habit) return store.flush();
  const { tierByDate } = selectHabitHistory(store.getState(), habitId);
  return saveRecord(store, "habits", applyHabitChanges({ habit, changes, tierByDate, today }));
}

/** Moves an active habit to `targetIndex` in the user's order. */
export function moveHabit(store, habitId, targetIndex) {
  const habits = [...selectActiveHabits(store.getState())];
  const sourceIndex = habits.findIndex((habit) => habit.id === habitId);
  habits.splice(targetIndex, 0, ...habits.splice(sourceIndex, 1));
  return store.commit(habits.map((habit, order) => putRecord("habits", { ...habit, order })));
}
