import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../context/FeedbackContext";
import { useRuntime } from "../../context/RuntimeContext";

/** `deleteAll` offers a retry after a failure. `confirmDeleteAll` asks before calling it. */
export function useDeleteAllData({ onDeleted } = {}) {
  const { t } = useTranslation("settings");
  const runtime = useRuntime();
  const { requestConfirmation, dismissFeedback } = useFeedback();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteAll() {
    // A toast's Undo must not bring a record back afterwards.
    dismissFeedback();
    setIsDeleting(true);
    const isComplete = await runtime.deleteAllData();
    setIsDeleting(false);
    if (isComplete) {
      onDeleted?.();
      return;
    }
    requestConfirmation({
      title: t("deleteAll.failed.title"),
      message: t("deleteAll.failed.message"),
      confirmLabel: t("common:tryAgain"),
      isDestructive: true,
      onConfirm: deleteAll,
    });
  }

  function confirmDeleteAll() {
    requestConfirmation({
      title: t("deleteAll.confirm.title"),
      message: t("deleteAll.confirm.message"),
      confirmLabel: t("deleteAll.confirm.action"),
      isDestructive: true,
      onConfirm: deleteAll,
    });
  }

  return { isDeleting, deleteAll, confirmDeleteAll };
}
