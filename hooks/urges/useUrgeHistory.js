import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { useStore } from "../../context/RuntimeContext";
import { deriveExerciseResult, dismissExerciseResult } from "../../store/exerciseResults";
import { deriveUrgeSummary, URGE_SUMMARY_FIELDS } from "../../store/urges";
import { useNewestFirst } from "../tools/useNewestFirst";
import { useDeleteConfirmation } from "../useDeleteConfirmation";
import { useDerivedState } from "../useDerivedState";
import { useSetting } from "../useSetting";

export function useUrgeHistory() {
  const { t } = useTranslation("urges");
  const { formatTimestamp } = useFormatters();
  const store = useStore();
  const confirmDelete = useDeleteConfirmation();
  const areScoresHidden = useSetting("areScoresHidden");
  const newestFirstSessions = useNewestFirst("urgeSessions");
  const summary = useDerivedState(URGE_SUMMARY_FIELDS, deriveUrgeSummary);

  function dismissResultOf(session) {
    const result = deriveExerciseResult(store.getState(), "urge");
    if (result?.sessionId === session.id) dismissExerciseResult(store, "urge");
  }

  function requestDelete(session) {
    const messageKey = areScoresHidden ? "delete.message" : "delete.messageWithCoins";
    confirmDelete({
      collectionName: "urgeSessions",
      id: session.id,
      title: t("delete.title"),
      message: t(messageKey, { time: formatTimestamp(session.at) }),
      onDeleted: () => dismissResultOf(session),
    });
  }

  return { newestFirstSessions, summary, requestDelete };
}
