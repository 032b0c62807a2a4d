// The result of a timed exercise is stored as a draft until its closing screen is dismissed, so
// that screen also appears after the PIN screen or a relaunch.
import { exerciseResultSchema } from "../domain/calming/schemas";
import { putRecord, removeRecord } from "./changes";
import { selectRecord } from "./records";

function getDraftId(kind) {
  return `exerciseResult:${kind}`;
}

export function putExerciseResult(kind, result) {
  return putRecord("drafts", { id: getDraftId(kind), values: result });
}

/** Returns the undismissed result of the exercise `kind`, or undefined. */
export function deriveExerciseResult(state, kind) {
  const draft = selectRecord(state, "drafts", getDraftId(kind));
  return exerciseResultSchema.safeParse(draft?.values).data;
}

export function dismissExerciseResult(store, kind) {
  return store.commit([removeRecord("drafts", getDraftId(kind))]);
}
