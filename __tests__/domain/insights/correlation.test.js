import { randomLcg, randomNormal } from "d3-random";
import { analyzeCorrelation, listPairs } from "../../../domain/insights/correlation";

const TRIAL_COUNT = 500;

function zip(xs, ys) {
  return xs.map((x, index) => [x, ys[index]]);
}

// Anscombe, "Graphs in Statistical Analysis" (1973), sets I and IV.
const ANSCOMBE_1 = zip(
  [10, 8, 13, 9, 11, 14, 6, 4, 12, 7, 5],
  [8.04, 6.95, 7.58, 8.81, 8.33, 9.96, 7.24, 4.26, 10.84, 4.82, 5.68],
);
const ANSCOMBE_4 = zip(
  [8, 8, 8, 8, 8, 8, 8, 19, 8, 8, 8],
  [6.58, 5.76, 7.71, 8.84, 8.47, 7.04, 5.25, 12.5, 5.56, 7.91, 6.89],
);

function createSeriesGenerator({ dayCount, autocorrelation }) {
  const getNoise = randomNormal.source(randomLcg(1))();
  return () => {
    let value = getNoise();
    return Array.from({ length: dayCount }, () => {
      value = autocorrelation * value + getNoise();
      return value;
    });
  };
}

function measureSignificantFraction(createPairs) {
  const results = Array.from({ length: TRIAL_COUNT }, () => analyzeCorrelation(createPairs()));
  return results.filter(({ status }) => status === "significant").length / TRIAL_COUNT;
}

test("the coefficient of Anscombe's first set is 0.816", () => {
  expect(analyzeCorrelation(ANSCOMBE_1).coefficient).toBeCloseTo(0.816, 3);
});

test("the trend line of Anscombe's first set is y = 3 + 0.5x", () => {
  expect(analyzeCorrelation(ANSCOMBE_1).trendLine).toEqual([
    [4, expect.closeTo(5, 2)],
    [14, expect.closeTo(10, 2)],
  ]);
});

test("Anscombe's first set is a significant, strong correlation", () => {
  expect(analyzeCorrelation(ANSCOMBE_1)).toMatchObject({
    status: "significant",
    strength: "strong",
  });
});

test("Anscombe's fourth set, which rests on one outlier, is not significant", () => {
  expect(analyzeCorrelation(ANSCOMBE_4).status).toBe("notSignificant");
});

test("an exact relation is significant even when both series are autocorrelated", () => {
  const values = [1, 5, 1, 5, 1, 5, 1, 5, 1, 5, 1, 5];

  expect(analyzeCorrelation(zip(values, values)).status).toBe("significant");
});

test("nine pairs give no result", () => {
  expect(analyzeCorrelation(ANSCOMBE_1.slice(0, 9))).toEqual({ status: "tooFewPairs" });
});

test("a constant series gives no result and names its axis", () => {
  const pairs = ANSCOMBE_1.map(([x]) => [x, 3]);

  expect(analyzeCorrelation(pairs)).toEqual({ status: "constant", constantAxis: "y" });
});

describe.each([0, 0.5, 0.8, 1])("independent series with autocorrelation %d", (autocorrelation) => {
  test.each([10, 30, 90, 365])(
    "are significant in at most 5%% of trials over %d days",
    (dayCount) => {
      const generateSeries = createSeriesGenerator({ dayCount, autocorrelation });

      const fraction = measureSignificantFraction(() => zip(generateSeries(), generateSeries()));

      expect(fraction).toBeLessThanOrEqual(0.05);
    },
  );
});

test("a true correlation of 0.7 is significant in over 90% of trials over 30 days", () => {
  const generateSeries = createSeriesGenerator({ dayCount: 30, autocorrelation: 0 });
  const createPairs = () =>
    zip(generateSeries(), generateSeries()).map(([x, noise]) => [x, x + noise]);

  expect(measureSignificantFraction(createPairs)).toBeGreaterThan(0.9);
});

test("listPairs omits a day that is missing from either series, and keeps a zero", () => {
  expect(listPairs([0, null, 3], [4, 5, null], 0)).toEqual([[0, 4]]);
});

test("listPairs with lagDays 1 pairs each x with the next day's y", () => {
  expect(listPairs([1, 2, 3], [4, 5, 6], 1)).toEqual([
    [1, 5],
    [2, 6],
  ]);
});
