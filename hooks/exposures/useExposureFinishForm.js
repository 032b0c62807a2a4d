import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "../../context/RuntimeContext";
import {
  exposureFinishFormSchema,
  staleExposureFinishFormSchema,
} from "../../domain/exposures/schemas";
import { getEpochMsAtMinute, getLikelyEndMinute } from "../../domain/exposures/session";
import { finishExposure, removeExposureTimer } from "../../store/exposures";
import { useDraftForm } from "../forms/useDraftForm";
import { goBack } from "../goBack";
import { useEarningToast } from "../tools/useEarningToast";
import { useDeleteConfirmation } from "../useDeleteConfirmation";

/** `finishedAtMs` is when the user tapped Finish. It is null for a stale exposure, which asks. */
export function useExposureFinishForm({ exposure, finishedAtMs }) {
  const { t } = useTranslation("exposures");
  const store = useStore();
  const showEarningToast = useEarningToast();
  const confirmDelete = useDeleteConfirmation();
  const [endMinute, setEndMinute] = useState(getLikelyEndMinute(exposure));
  const endMs = finishedAtMs ?? getEpochMsAtMinute(exposure, endMinute);

  const draftForm = useDraftForm({
    draftKey: `exposures:${exposure.id}:finish`,
    schema: finishedAtMs === null ? staleExposureFinishFormSchema : exposureFinishFormSchema,
    defaultValues: { sudsAfter: null, outcome: "" },
    async onSubmit(values) {
      const isStored = await finishExposure(store, exposure.id, { ...values, endMs });
      if (isStored) showEarningToast("exposures", exposure.id);
    },
  });

  function requestDiscard() {
    confirmDelete({
      collectionName: "exposures",
      id: exposure.id,
      title: t("delete.title"),
      message: t("finish.discardMessage"),
      onDeleted() {
        removeExposureTimer(store);
        goBack();
      },
    });
  }

  return { ...draftForm, endMinute, setEndMinute, endMs, requestDiscard };
}
