import { useTranslation } from "react-i18next";
import { useFeedback } from "../context/FeedbackContext";
import { useStore } from "../context/RuntimeContext";
import { deleteRecord } from "../store/records";

/** Returns `confirmDelete({ collectionName, id, title, message, onDeleted?, ...sheetOptions })`. */
export function useDeleteConfirmation() {
  const { t } = useTranslation();
  const store = useStore();
  const { requestConfirmation } = useFeedback();

  return ({ collectionName, id, onDeleted, ...sheetOptions }) =>
    requestConfirmation({
      confirmLabel: t("delete"),
      isDestructive: true,
      onConfirm() {
        onDeleted?.();
        deleteRecord(store, collectionName, id);
      },
      ...sheetOptions,
    });
}
