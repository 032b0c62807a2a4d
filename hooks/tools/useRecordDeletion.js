import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { useStore } from "../../context/RuntimeContext";
import { getRecordDate } from "../../store/records";
import { goBack } from "../goBack";
import { useDeleteConfirmation } from "../useDeleteConfirmation";

/** Returns the delete props of a RecordScreen. Its text is `delete.*` in `namespace`. */
export function useRecordDeletion({ namespace, collectionName, record }) {
  const { t } = useTranslation(namespace);
  const store = useStore();
  const { formatDate } = useFormatters();
  const confirmDelete = useDeleteConfirmation();

  function requestDelete() {
    const date = formatDate(getRecordDate(store.getState(), collectionName, record), "long");
    confirmDelete({
      collectionName,
      id: record.id,
      title: t("delete.title"),
      message: t("delete.message", { date }),
      onDeleted: goBack,
    });
  }

  return { deleteLabel: t("delete.action"), onDelete: requestDelete };
}
