import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { useStore } from "../../context/RuntimeContext";
import { summarizeRatings } from "../../domain/urges/ratings";
import { deriveExerciseResult, dismissExerciseResult } from "../../store/exerciseResults";
import { useDeleteConfirmation } from "../useDeleteConfirmation";
import { useRecords } from "../useRecords";
import { useSetting } from "../useSetting";

export function useUrgeHistory() {
  const { t } = useTranslation("urges");
  const { formatTimestamp } = useFormatters();
  const store = useStore();
  const confirmDelete = useDeleteConfirmation();
  const areScoresHidden = useSetting("areScoresHidden");
  const sessions = useRecords("urgeSessions");
  const history = useMemo(
    () => ({ newestFirstSessions: [...sessions].reverse(), summary: summarizeRatings(sessions) }),
    [sessions],
  );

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

  return { ...history, requestDelete };
}
