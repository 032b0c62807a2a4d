import { useTranslation } from "react-i18next";
import { useStore } from "../../context/RuntimeContext";
import { customPromptFormSchema } from "../../domain/reflections/schemas";
import { saveRecord } from "../../store/records";
import { useDraftForm } from "../forms/useDraftForm";
import { useDeleteConfirmation } from "../useDeleteConfirmation";

/** `prompt` is undefined for a new one. */
export function useCustomPromptForm({ prompt, onClose }) {
  const { t } = useTranslation("reflections");
  const store = useStore();
  const confirmDelete = useDeleteConfirmation();
  const draftForm = useDraftForm({
    draftKey: `customPrompts:${prompt?.id ?? "new"}`,
    schema: customPromptFormSchema,
    defaultValues: { text: prompt?.text ?? "" },
    onSubmit({ text }) {
      onClose();
      saveRecord(store, "customPrompts", { id: prompt?.id ?? store.createId(), text });
    },
  });

  function requestDelete() {
    onClose();
    confirmDelete({
      collectionName: "customPrompts",
      id: prompt.id,
      title: t("custom.deleteTitle"),
      message: t("custom.deleteMessage", { text: prompt.text }),
    });
  }

  return { ...draftForm, requestDelete };
}
