import { useIsFocused, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useRecord } from "./useRecords";

/**
 * Returns the record of the collection `name` that the route's `id` parameter names, if it exists.
 * A screen that is leaving after a deletion keeps its last record, so it does not flash "not found".
 */
export function useRouteRecord(name) {
  const record = useRecord(name, useLocalSearchParams().id);
  const isFocused = useIsFocused();
  const [lastRecord, setLastRecord] = useState(record);
  if (record && record !== lastRecord) setLastRecord(record);
  return record ?? (isFocused ? undefined : lastRecord);
}
