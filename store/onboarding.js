import { putDocument, putRecord } from "./changes";
import { createHabitRecord } from "./habits";

/** `habitValues` is null when the user skipped the first habit. */
export function saveOnboardingResult(store, habitValues) {
  const habitChanges = habitValues
    ? [putRecord("habits", createHabitRecord(store, habitValues))]
    : [];
  const settings = { ...store.getState().settings, onboarded: true };
  return store.commit([...habitChanges, putDocument("settings", settings)]);
}
