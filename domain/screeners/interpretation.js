import { SCREENERS, SELF_HARM_ITEM_INDEX } from "./scoring";

const RELIABLE_CHANGE_BY_TYPE = { PHQ9: 6, GAD7: 4 };
const BANDS_BELOW_MODERATE = ["minimal", "mild"];

/** Returns `[{ band, minimumTotal, maximumTotal }]` for `type`, ascending. Both ends are inclusive. */
export function listBandRanges(type) {
  const { bands, maximumTotal } = SCREENERS[type];
  return bands.map((band, index) => ({
    ...band,
    maximumTotal: index === bands.length - 1 ? maximumTotal : bands[index + 1].minimumTotal - 1,
  }));
}

/** `answers` may be incomplete, with null for an unanswered item. */
export function hasSelfHarmAnswer({ type, answers }) {
  return type === "PHQ9" && answers[SELF_HARM_ITEM_INDEX] > 0;
}

export function isModerateOrAbove(band) {
  return !BANDS_BELOW_MODERATE.includes(band);
}

/** `direction` is "lower", "higher" or "same". `isReliable` means more than normal variation. */
export function compareScreenerResults(previousResult, result) {
  const pointCount = Math.abs(result.total - previousResult.total);
  const isReliable = pointCount >= RELIABLE_CHANGE_BY_TYPE[result.type];
  if (pointCount === 0) return { direction: "same", pointCount, isReliable };
  const direction = result.total < previousResult.total ? "lower" : "higher";
  return { direction, pointCount, isReliable };
}
