import {
  extent,
  linearRegression,
  linearRegressionLine,
  mean,
  sampleCorrelation,
  sum,
} from "simple-statistics";

export const MIN_PAIR_COUNT = 10;
// The two-sided 5% critical value of the standard normal distribution.
const CRITICAL_Z = 1.96;
// Caps the critical coefficient at 0.93, so that a near-exact relation is always significant.
const MIN_DEGREES_OF_FREEDOM = 1.4;
const MAX_AUTOCORRELATION_LAG = 14;
const MIN_PAIRS_PER_LAG = 4;
const CONSTANT_TOLERANCE = 1e-9;
const STRENGTHS = [
  { strength: "strong", minimumMagnitude: 0.6 },
  { strength: "moderate", minimumMagnitude: 0.3 },
  { strength: "slight", minimumMagnitude: 0 },
];

// A series is an array with one value per consecutive day, and null for a missing day.

/** Returns `[x, y]` for each day with a value in `xValues` and, `lagDays` later, in `yValues`. */
export function listPairs(xValues, yValues, lagDays) {
  return yValues
    .slice(lagDays)
    .map((y, index) => [xValues[index], y])
    .filter(([x, y]) => x !== null && y !== null);
}

function splitPairs(pairs) {
  return [pairs.map((pair) => pair[0]), pairs.map((pair) => pair[1])];
}

function isConstant(values) {
  const [minimum, maximum] = extent(values);
  return maximum - minimum < CONSTANT_TOLERANCE;
}

function listDeviations(values) {
  const average = mean(values);
  return values.map((value) => value - average);
}

function computeAutocovariance(deviations, lag) {
  let productSum = 0;
  for (let index = lag; index < deviations.length; index += 1) {
    productSum += deviations[index] * deviations[index - lag];
  }
  return productSum / (deviations.length - lag);
}

/** Returns the autocorrelations of `values` at lags 1 to `lagCount`. */
function listAutocorrelations(values, lagCount) {
  const deviations = listDeviations(values);
  const variance = computeAutocovariance(deviations, 0);
  return Array.from(
    { length: lagCount },
    (_, index) => computeAutocovariance(deviations, index + 1) / variance,
  );
}

/**
 * Returns the number of independent observations that two autocorrelated samples are worth, by
 * Bartlett's formula. It never exceeds their length.
 */
function computeEffectiveSampleSize(xs, ys) {
  const lagCount = Math.min(Math.floor(xs.length / MIN_PAIRS_PER_LAG), MAX_AUTOCORRELATION_LAG);
  const yAutocorrelations = listAutocorrelations(ys, lagCount);
  const products = listAutocorrelations(xs, lagCount).map(
    (xAutocorrelation, index) => xAutocorrelation * yAutocorrelations[index],
  );
  const truncatedFraction = 1 / Math.max(1 + 2 * sum(products), 1);
  // The closed form for a first-order autoregression covers drifts longer than lagCount.
  const firstProduct = Math.max(products[0], 0);
  const autoregressiveFraction = (1 - firstProduct) / (1 + firstProduct);
  return xs.length * Math.min(truncatedFraction, autoregressiveFraction);
}

/** Returns `pairs` without the one that contributes most to a correlation of sign `direction`. */
function removeMostInfluentialPair(pairs, direction) {
  const [xDeviations, yDeviations] = splitPairs(pairs).map(listDeviations);
  const contributions = xDeviations.map((x, index) => direction * x * yDeviations[index]);
  const removedIndex = contributions.indexOf(Math.max(...contributions));
  return pairs.filter((_, index) => index !== removedIndex);
}

/** Applies Fisher's z test, so that neither one outlier nor a shared slow drift is significant. */
function isCorrelationSignificant(pairs, direction) {
  const [xs, ys] = splitPairs(removeMostInfluentialPair(pairs, direction));
  if (isConstant(xs) || isConstant(ys)) return false;
  const degreesOfFreedom = Math.max(computeEffectiveSampleSize(xs, ys) - 3, MIN_DEGREES_OF_FREEDOM);
  const criticalCoefficient = Math.tanh(CRITICAL_Z / Math.sqrt(degreesOfFreedom));
  return direction * sampleCorrelation(xs, ys) > criticalCoefficient;
}

function computeTrendLine(pairs, xs) {
  const predictY = linearRegressionLine(linearRegression(pairs));
  return extent(xs).map((x) => [x, predictY(x)]);
}

/**
 * Analyses `pairs`, in date order. `status` is "tooFewPairs", "constant" (with `constantAxis`),
 * "notSignificant" or "significant". The last two have Pearson's `coefficient`, its `strength`,
 * and `trendLine`, the two ends of the least-squares line.
 */
export function analyzeCorrelation(pairs) {
  if (pairs.length < MIN_PAIR_COUNT) return { status: "tooFewPairs" };
  const [xs, ys] = splitPairs(pairs);
  if (isConstant(xs)) return { status: "constant", constantAxis: "x" };
  if (isConstant(ys)) return { status: "constant", constantAxis: "y" };

  const coefficient = sampleCorrelation(xs, ys);
  const isSignificant = isCorrelationSignificant(pairs, Math.sign(coefficient));
  const { strength } = STRENGTHS.find(
    ({ minimumMagnitude }) => Math.abs(coefficient) >= minimumMagnitude,
  );
  return {
    status: isSignificant ? "significant" : "notSignificant",
    coefficient,
    strength,
    trendLine: computeTrendLine(pairs, xs),
  };
}
