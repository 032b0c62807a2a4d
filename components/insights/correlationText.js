import { MIN_PAIR_COUNT } from "../../domain/insights/correlation";
import { hasSharedInput, isNightlySeries } from "../../domain/insights/series";
import { getSeriesName } from "./seriesPresentation";

function getSentenceKey({ x, y, lagDays }) {
  if (isNightlySeries(x) && isNightlySeries(y)) return lagDays === 0 ? "onNights" : "afterNights";
  if (isNightlySeries(x)) return lagDays === 0 ? "afterNights" : "secondDayAfterNights";
  if (lagDays > 0) return "afterDays";
  return isNightlySeries(y) ? "beforeDays" : "onDays";
}

/** Returns the one sentence that states the result of deriveCorrelation. */
export function describeCorrelation(correlation, t) {
  const { status, x, y, pairs, coefficient, constantAxis } = correlation;
  if (status === "tooFewPairs") {
    return t("insights:correlation.tooFewPairs", { count: MIN_PAIR_COUNT - pairs.length });
  }
  if (status === "constant") {
    return t("insights:correlation.constant", {
      name: getSeriesName(correlation[constantAxis], t),
    });
  }
  if (status === "notSignificant") return t("insights:correlation.notSignificant");
  const direction = coefficient > 0 ? "higher" : "lower";
  return t(`insights:correlation.sentence.${getSentenceKey(correlation)}`, {
    outcome: t(`insights:series.${y.kind}.${direction}`, { name: y.habit?.name }),
    condition: t(`insights:series.${x.kind}.condition`, { name: x.habit?.name }),
  });
}

/** Returns the number of paired days and the limits of a result that has a coefficient. */
export function describeEvidence({ status, strength, pairs, x, y, lagDays }, t) {
  const dayCount = pairs.length;
  if (status === "notSignificant") return t("insights:correlation.evidence.none", { dayCount });
  const caveat = lagDays === 0 && hasSharedInput(x, y) ? "sharedInput" : "notCausal";
  return [
    t(`insights:correlation.evidence.${strength}`, { dayCount }),
    t(`insights:correlation.${caveat}`),
  ].join(" ");
}
