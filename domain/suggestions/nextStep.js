import { DEFAULT_STEP_IDS, STEP_IDS_BY_FOCUS_AREA } from "../../constants/suggestions";
import { sortByField } from "../../utils/collections";
import { getNextScreenerDate } from "../screeners/retake";

// The id includes the date, so a dismissal applies to one due date and not to later ones.
function findDueScreener({ lastScreeners, dismissedIds, today }) {
  return sortByField(lastScreeners, "date")
    .filter(({ date }) => getNextScreenerDate(date) <= today)
    .map(({ type, date }) => ({ id: `retake${type}:${date}`, stepId: `retake${type}` }))
    .find(({ id }) => !dismissedIds.includes(id));
}

// The path with the fewest finished steps goes first, so several focus areas advance together.
function findPathStep({ focusAreas, completedStepIds, blockedStepIds, dismissedIds }) {
  const isPending = (stepId) =>
    !completedStepIds.includes(stepId) && !dismissedIds.includes(stepId);
  const paths =
    focusAreas.length > 0
      ? focusAreas.map((focusArea) => STEP_IDS_BY_FOCUS_AREA[focusArea])
      : [DEFAULT_STEP_IDS];
  const candidates = paths
    .map((stepIds) => ({ stepId: stepIds.find(isPending), index: stepIds.findIndex(isPending) }))
    .filter(({ stepId }) => stepId && !blockedStepIds.includes(stepId));
  const stepId = sortByField(candidates, "index")[0]?.stepId;
  return stepId && { id: stepId, stepId };
}

/**
 * Returns the one suggestion to show as `{ id, stepId }`, or null. `id` is what a dismissal stores.
 * `lastScreeners` is `[{ type, date }]`. A step in `blockedStepIds` cannot be done today, and its
 * path offers nothing until it can.
 */
export function findNextStep(input) {
  return findDueScreener(input) ?? findPathStep(input) ?? null;
}
