import { useMemo } from "react";
import { useRecords } from "../useRecords";

export function useNewestFirst(collectionName) {
  const records = useRecords(collectionName);
  return useMemo(() => [...records].reverse(), [records]);
}
