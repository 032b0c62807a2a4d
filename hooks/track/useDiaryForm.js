import { useTranslation } from "react-i18next";
import { useDraftForm } from "../forms/useDraftForm";
import { goBack } from "../goBack";
import { useDeleteConfirmation } from "../useDeleteConfirmation";

/**
 * useDraftForm for a new record of `collectionName`, or for `record`. It leaves the screen after
 * `onSave(values)`. `requestDelete` exists only for a saved record, and asks with the
 * useDeleteConfirmation options that `getDeleteOptions()` returns.
 */
export function useDiaryForm({ collectionName, record, onSave, getDeleteOptions, ...formOptions }) {
  const { t } = useTranslation("track");
  const confirmDelete = useDeleteConfirmation();
  const draftForm = useDraftForm({
    draftKey: `${collectionName}:${record?.id ?? "new"}`,
    ...formOptions,
    onSubmit(values) {
      goBack();
      onSave(values);
    },
  });

  function requestDelete() {
    confirmDelete({
      collectionName,
      id: record.id,
      title: t("form.deleteTitle"),
      onDeleted: goBack,
      ...getDeleteOptions(),
    });
  }

  return { ...draftForm, requestDelete: record && requestDelete };
}
