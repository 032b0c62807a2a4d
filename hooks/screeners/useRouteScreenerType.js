import { useLocalSearchParams } from "expo-router";
import { SCREENER_TYPES } from "../../domain/screeners/schemas";

/** Returns the route's `type` parameter, or the first screener type when it names none. */
export function useRouteScreenerType() {
  const { type } = useLocalSearchParams();
  return SCREENER_TYPES.includes(type) ? type : SCREENER_TYPES[0];
}
