import { DEFAULT_ANTICIPATED_SUDS } from "../constants/exposures";
import { putRecord } from "./changes";
import { createLadderItem } from "./exposures";
import { selectRecord } from "./records";

/** Adds the trigger of the analysis `id` to the ladder, unless it is already there. */
export function addTriggerToLadder(store, id) {
  const state = store.getState();
  const analysis = selectRecord(state, "functionalAnalyses", id);
  if (selectRecord(state, "ladderItems", analysis.ladderItemId)) return;
  const item = createLadderItem(store, {
    text: analysis.trigger,
    anticipatedSuds: DEFAULT_ANTICIPATED_SUDS,
  });
  store.commit([
    putRecord("ladderItems", item),
    putRecord("functionalAnalyses", { ...analysis, ladderItemId: item.id }),
  ]);
}
