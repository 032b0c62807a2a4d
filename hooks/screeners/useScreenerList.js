import { useMemo, useState } from "react";
import { hasSelfHarmAnswer } from "../../domain/screeners/interpretation";
import { getScreenerDraftKey } from "../../store/screeners";
import { useRecord } from "../useRecords";
import { useRouteScreenerType } from "./useRouteScreenerType";
import { useScreenerHistory } from "./useScreenerHistory";

export function useScreenerList() {
  const [type, setType] = useState(useRouteScreenerType());
  const history = useScreenerHistory(type);
  const draft = useRecord("drafts", getScreenerDraftKey(type));
  const newestFirstResults = useMemo(() => [...history.results].reverse(), [history.results]);
  return {
    type,
    setType,
    history,
    newestFirstResults,
    hasDraft: draft !== undefined,
    hasSelfHarmDraft: hasSelfHarmAnswer({ type, answers: draft?.values.answers ?? [] }),
  };
}
