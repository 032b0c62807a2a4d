import { groundingProgressSchema } from "../domain/calming/schemas";
import { SENSES } from "../domain/grounding/senses";
import { deleteRecord, saveRecord, selectRecord } from "./records";

const DRAFT_ID = "grounding";

export function deriveGroundingProgress(state) {
  return groundingProgressSchema.safeParse(selectRecord(state, "drafts", DRAFT_ID)?.values).data;
}

function saveProgress(store, progress) {
  const values = { ...progress, updatedAt: store.getTimestamp() };
  return saveRecord(store, "drafts", { id: DRAFT_ID, values });
}

export function startSense(store, senseIndex) {
  return saveProgress(store, { senseIndex, noticedCount: 0 });
}

export function incrementNoticedCount(store) {
  const { senseIndex, noticedCount } = deriveGroundingProgress(store.getState());
  const { itemCount } = SENSES[senseIndex];
  return saveProgress(store, { senseIndex, noticedCount: Math.min(noticedCount + 1, itemCount) });
}

export function clearGroundingProgress(store) {
  return deleteRecord(store, "drafts", DRAFT_ID);
}
