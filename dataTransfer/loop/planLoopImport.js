import { MAX_ACTIVE_HABIT_COUNT, MAX_TEXT_LENGTH } from "../../constants/limits";
import { selectHabitHistory } from "../../store/habitHistories";
import { selectActiveHabits } from "../../store/habits";
import { selectRecord, selectRecords } from "../../store/records";

const ID_DIGEST_LENGTH = 24;

/**
 * Resolves to the parsed `habits`, each with an `id` and its `occurrence` among those of the same
 * name. The id depends on only those two values, so a second import finds the habits of the first
 * even if they were renamed here.
 */
export function assignLoopHabitIds(habits, computeSha256) {
  const countByName = new Map();
  return Promise.all(
    habits.map(async (habit) => {
      const occurrence = countByName.get(habit.name.toLowerCase()) ?? 0;
      countByName.set(habit.name.toLowerCase(), occurrence + 1);
      const digest = await computeSha256(`${occurrence}:${habit.name}`);
      return { ...habit, occurrence, id: `loop-${digest.slice(0, ID_DIGEST_LENGTH)}` };
    }),
  );
}

function findExistingHabit(state, { id, name, occurrence }, loopHabitIds) {
  const importedHabit = selectRecord(state, "habits", id);
  if (importedHabit || occurrence > 0) return importedHabit;
  return selectRecords(state, "habits").find(
    (habit) => !loopHabitIds.has(habit.id) && habit.name.toLowerCase() === name.toLowerCase(),
  );
}

/**
 * Returns each of `loopHabits` with what importing it into `state` would do: `existingHabit`
 * receives its days if there is one, and `newLogs` are the days that are not yet logged.
 */
export function planLoopImport(state, loopHabits) {
  const loopHabitIds = new Set(loopHabits.map(({ id }) => id));
  return loopHabits.map((loopHabit) => {
    const existingHabit = findExistingHabit(state, loopHabit, loopHabitIds);
    const { logByDate } = selectHabitHistory(state, existingHabit?.id);
    const pastLogs = loopHabit.logs.filter(({ date }) => date <= state.today);
    const newLogs = pastLogs.filter(({ date }) => !logByDate.has(date));
    return {
      ...loopHabit,
      existingHabit,
      newLogs,
      isUpToDate: existingHabit !== undefined && newLogs.length === 0,
      futureDayCount: loopHabit.logs.length - pastLogs.length,
      shortenedNoteCount: newLogs.filter(({ note }) => note.length > MAX_TEXT_LENGTH).length,
    };
  });
}

/** Returns by how many habits importing `plans` would exceed the limit of active habits. */
export function countExcessHabits(state, plans) {
  const addedCount = plans.filter((plan) => !plan.existingHabit && !plan.archived).length;
  return Math.max(selectActiveHabits(state).length + addedCount - MAX_ACTIVE_HABIT_COUNT, 0);
}
