import { getElapsedMinutes } from "../domain/exposures/exposureMetrics";
import { getNextOrder, sortLadderItems } from "../domain/exposures/ladder";
import { exposureSchema } from "../domain/exposures/schemas";
import { addSudsReading, createExposureTimer } from "../domain/exposures/session";
import { groupBy } from "../utils/collections";
import { toTimestamp } from "../utils/times";
import { putRecord, removeRecord } from "./changes";
import { saveRecord, selectRecord, selectRecords } from "./records";
import { selectTimer } from "./timers";

export function deriveOpenExposure(state) {
  return selectRecords(state, "exposures").findLast((exposure) => exposure.endAt === null);
}

/** Returns a Map from ladder item id to its finished exposures, oldest first. */
export function deriveExposuresByItem(state) {
  const finishedExposures = selectRecords(state, "exposures").filter(({ endAt }) => endAt !== null);
  return groupBy(finishedExposures, (exposure) => exposure.ladderItemId);
}

export function deriveSortedLadderItems(state) {
  return sortLadderItems(selectRecords(state, "ladderItems"));
}

/** Returns a new, unsaved ladder item that sorts after the existing items of the same rating. */
export function createLadderItem(store, { text, anticipatedSuds }) {
  const order = getNextOrder(selectRecords(store.getState(), "ladderItems"));
  return { id: store.createId(), text, anticipatedSuds, order, done: false };
}

export function toggleLadderItemDone(store, id) {
  const item = selectRecord(store.getState(), "ladderItems", id);
  return saveRecord(store, "ladderItems", { ...item, done: !item.done });
}

// A timer is written after its exposure and removed before it, so an interrupted write leaves no
// timer without an open exposure.
function saveOpenExposure(store, exposure) {
  return store.commit([
    putRecord("exposures", exposure),
    putRecord("timers", createExposureTimer(exposure, store.getNowMs())),
  ]);
}

export function startExposure(store, values) {
  const newFields = { id: store.createId(), startAt: store.getTimestamp(), sudsReadings: [] };
  return saveOpenExposure(store, exposureSchema.parse({ ...values, ...newFields }));
}

/** Gives the open `exposure` a timer if it has none, as after a restored backup. */
export function ensureExposureTimer(store, exposure) {
  if (selectTimer(store.getState(), "exposure")?.details.exposureId === exposure.id) return;
  saveRecord(store, "timers", createExposureTimer(exposure, store.getNowMs()));
}

export function removeExposureTimer(store) {
  return store.commit([removeRecord("timers", "exposure")]);
}

export function rateExposure(store, id, suds) {
  const exposure = selectRecord(store.getState(), "exposures", id);
  return saveOpenExposure(store, addSudsReading(exposure, suds, store.getNowMs()));
}

export function noteCompulsion(store, id) {
  const exposure = selectRecord(store.getState(), "exposures", id);
  const minute = getElapsedMinutes(exposure, store.getNowMs());
  const compulsionMinutes = [...exposure.compulsionMinutes, minute];
  return saveOpenExposure(store, { ...exposure, compulsionMinutes });
}

/** Removes the newest compulsion note of the exposure `id`, if that exposure still exists. */
export function undoCompulsion(store, id) {
  const exposure = selectRecord(store.getState(), "exposures", id);
  if (!exposure) return;
  const compulsionMinutes = exposure.compulsionMinutes.slice(0, -1);
  saveRecord(store, "exposures", { ...exposure, compulsionMinutes });
}

export function finishExposure(store, id, { endMs, sudsAfter, outcome }) {
  const exposure = selectRecord(store.getState(), "exposures", id);
  // The device clock can be set back during an exposure.
  const endAt = toTimestamp(Math.max(endMs, Date.parse(exposure.startAt)));
  return store.commit([
    removeRecord("timers", "exposure"),
    putRecord("exposures", { ...exposure, endAt, sudsAfter, outcome }),
  ]);
}
