import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "../../context/RuntimeContext";
import { removeExposureTimer } from "../../store/exposures";
import { goBack } from "../goBack";
import { useDeleteConfirmation } from "../useDeleteConfirmation";
import { useItemExposures, useToggleDone } from "./useLadder";
import { useOpenExposure } from "./useOpenExposure";

export function useLadderItemDetail(item) {
  const { t } = useTranslation("exposures");
  const store = useStore();
  const confirmDelete = useDeleteConfirmation();
  const toggleDone = useToggleDone();
  const openExposure = useOpenExposure();
  const exposures = useItemExposures()(item.id);

  function requestDelete() {
    const isRunning = openExposure?.ladderItemId === item.id;
    const count = exposures.length + (isRunning ? 1 : 0);
    confirmDelete({
      collectionName: "ladderItems",
      id: item.id,
      title: t("item.deleteTitle"),
      message: t(count === 0 ? "item.deleteMessage" : "item.deleteWithExposures", {
        text: item.text,
        count,
      }),
      onDeleted() {
        if (isRunning) removeExposureTimer(store);
        goBack();
      },
    });
  }

  return {
    exposures,
    newestFirstExposures: useMemo(() => [...exposures].reverse(), [exposures]),
    hasOpenExposure: openExposure !== undefined,
    toggleDone: () => toggleDone(item),
    requestDelete,
  };
}
