import { isPlanEmpty } from "../domain/relapse/plan";
import { putDocument, removeRecord } from "./changes";

export const RELAPSE_DRAFT_KEY = "relapsePlan:edit";

/** Saves `values` as the plan. A plan with nothing in it is stored as no plan. */
export function saveRelapsePlan(store, values) {
  const plan = isPlanEmpty(values) ? null : { ...values, updatedAt: store.getTimestamp() };
  return store.commit([putDocument("relapsePlan", plan)]);
}

export function deleteRelapsePlan(store) {
  return store.commit([
    putDocument("relapsePlan", null),
    removeRecord("drafts", RELAPSE_DRAFT_KEY),
  ]);
}
