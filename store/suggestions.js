import { SCREENERS } from "../domain/screeners/scoring";
import { findNextStep } from "../domain/suggestions/nextStep";
import { selectActiveFreeze } from "./grace";
import { getRecordDate, selectRecordCount, selectRecords } from "./records";
import { updateSettings } from "./settings";
import { deriveSleepSummary } from "./sleep";

/** Each of these steps is complete once its collection has a record. */
const COLLECTION_NAME_BY_STEP_ID = {
  firstThoughtRecord: "thoughtRecords",
  firstAnalysis: "functionalAnalyses",
  buildLadder: "ladderItems",
  firstExposure: "exposures",
  firstPacingEntry: "pacingEntries",
  firstMealEntry: "mealEntries",
  firstUrgeSession: "urgeSessions",
};

// habitLogs is not among them, so logging a habit does not recompute the suggestion.
export const SUGGESTION_FIELDS = [
  ...Object.values(COLLECTION_NAME_BY_STEP_ID),
  "screenerResults",
  "sleepEntries",
  "graceFreezes",
  "relapsePlan",
  "settings",
  "today",
  "timeZone",
];

function listLastScreeners(state) {
  const results = selectRecords(state, "screenerResults");
  return Object.keys(SCREENERS)
    .map((type) => results.findLast((result) => result.type === type))
    .filter(Boolean)
    .map((result) => ({
      type: result.type,
      date: getRecordDate(state, "screenerResults", result),
    }));
}

function listCompletedStepIds(state, { lastScreeners, sleepWindow }) {
  const { readLessonIds, isReminderEnabled, hasSeenSleepWindowNotice } = state.settings;
  const recordStepIds = Object.entries(COLLECTION_NAME_BY_STEP_ID)
    .filter(([, name]) => selectRecordCount(state, name) > 0)
    .map(([stepId]) => stepId);
  return [
    ...readLessonIds,
    ...recordStepIds,
    ...lastScreeners.map(({ type }) => `first${type}`),
    isReminderEnabled && "setReminder",
    state.relapsePlan && "writeRelapsePlan",
    (sleepWindow || hasSeenSleepWindowNotice) && "keepSleepDiary",
    hasSeenSleepWindowNotice && "viewSleepWindow",
  ].filter(Boolean);
}

function listBlockedStepIds(state, { weekNights, sleepWindow }) {
  const isLastNightLogged = Boolean(weekNights.at(-1).entry);
  return [
    isLastNightLogged && "keepSleepDiary",
    !sleepWindow && "viewSleepWindow",
    selectRecordCount(state, "ladderItems") === 0 && "firstExposure",
  ].filter(Boolean);
}

/**
 * Returns Today's suggestion as `{ id, stepId, sleepEntryCount }`, or null. There is none in grace
 * mode, or for the rest of the day after a dismissal.
 */
export function deriveSuggestion(state) {
  const { settings, today } = state;
  if (selectActiveFreeze(state) || settings.suggestionDismissedDate === today) return null;
  const lastScreeners = listLastScreeners(state);
  const { weekNights, sleepWindow, entryCount } = deriveSleepSummary(state);
  const nextStep = findNextStep({
    today,
    lastScreeners,
    focusAreas: settings.focusAreas,
    dismissedIds: settings.dismissedSuggestionIds,
    completedStepIds: listCompletedStepIds(state, { lastScreeners, sleepWindow }),
    blockedStepIds: listBlockedStepIds(state, { weekNights, sleepWindow }),
  });
  return nextStep && { ...nextStep, sleepEntryCount: entryCount };
}

export function dismissSuggestion(store, id) {
  const { dismissedSuggestionIds } = store.getState().settings;
  return updateSettings(store, {
    dismissedSuggestionIds: [...new Set([...dismissedSuggestionIds, id])],
    suggestionDismissedDate: store.refreshToday(),
  });
}

export function restoreSuggestion(store, id) {
  const { dismissedSuggestionIds } = store.getState().settings;
  return updateSettings(store, {
    dismissedSuggestionIds: dismissedSuggestionIds.filter((dismissedId) => dismissedId !== id),
    suggestionDismissedDate: null,
  });
}
