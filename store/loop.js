import { MAX_TEXT_LENGTH } from "../constants/limits";
import { putRecord, removeRecord } from "./changes";
import { createHabitRecord } from "./habits";

export function getLoopDraftKey(habitId) {
  return `loop:${habitId}`;
}

function createImportedHabit(store, { id, archived, newLogs }, { values, orderOffset }) {
  const habit = createHabitRecord(store, values);
  const lastDate = newLogs.at(-1)?.date;
  return {
    ...habit,
    id,
    archived,
    order: habit.order + orderOffset,
    startDate: newLogs[0]?.date ?? habit.startDate,
    // An archived habit has no scheduled days, so its history needs the schedule that it had.
    scheduleHistory:
      archived && lastDate ? [{ untilDate: lastDate, scheduleDays: values.scheduleDays }] : [],
  };
}

function listLogChanges(store, { id, existingHabit, newLogs }) {
  const createdAt = store.getTimestamp();
  return newLogs.map(({ date, tier, note }) =>
    putRecord("habitLogs", {
      id: store.createId(),
      habitId: existingHabit?.id ?? id,
      date,
      tier,
      note: note.slice(0, MAX_TEXT_LENGTH),
      coinValue: 0,
      createdAt,
    }),
  );
}

/**
 * Adds the habits and days of `plans` (from planLoopImport). `valuesById` holds the
 * habitFormSchema values of each plan that has no existingHabit.
 */
export function importLoopHabits(store, { plans, valuesById }) {
  const habitChanges = plans
    .filter((plan) => !plan.existingHabit)
    .map((plan, orderOffset) => {
      const values = valuesById[plan.id];
      return putRecord("habits", createImportedHabit(store, plan, { values, orderOffset }));
    });
  // Habits are written first, so an interrupted write leaves no log without its habit.
  return store.commit([
    ...habitChanges,
    ...plans.flatMap((plan) => listLogChanges(store, plan)),
    ...plans.map((plan) => removeRecord("drafts", getLoopDraftKey(plan.id))),
  ]);
}
