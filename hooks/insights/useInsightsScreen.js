import { useMemo, useState } from "react";
import { DEFAULT_INSIGHTS_OPTIONS, deriveInsights, INSIGHTS_FIELDS } from "../../store/insights";
import { useStateWhileFocused } from "./useStateWhileFocused";

export function useInsightsScreen() {
  const state = useStateWhileFocused(INSIGHTS_FIELDS);
  const [options, setOptions] = useState(DEFAULT_INSIGHTS_OPTIONS);
  const insights = useMemo(() => deriveInsights(state, options), [state, options]);
  const updateOptions = (changes) => setOptions((current) => ({ ...current, ...changes }));

  /** `axis` is "x" or "y". Selecting the series of the other axis swaps the two. */
  function selectSeries(axis, seriesId) {
    const { x, y } = insights.correlation;
    if (axis === "x") {
      updateOptions({ xSeriesId: seriesId, ySeriesId: seriesId === y.id ? x.id : y.id });
    } else {
      updateOptions({ ySeriesId: seriesId, xSeriesId: seriesId === x.id ? y.id : x.id });
    }
  }

  return { insights, options, updateOptions, selectSeries };
}
