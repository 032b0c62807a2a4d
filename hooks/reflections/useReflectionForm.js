import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { useStore } from "../../context/RuntimeContext";
import { reflectionFormSchema } from "../../domain/reflections/schemas";
import { saveRecord } from "../../store/records";
import { addReflection } from "../../store/reflections";
import { useDraftForm } from "../forms/useDraftForm";
import { useDeleteConfirmation } from "../useDeleteConfirmation";
import { usePrompts } from "./usePrompts";

function getDraftKey({ reflection, initialPrompt }) {
  if (reflection) return `reflections:${reflection.id}`;
  return initialPrompt ? `customPrompts:${initialPrompt.id}:answer` : "reflections:new";
}

/** `reflection` is undefined for a new one, which starts on `initialPrompt` or today's prompt. */
export function useReflectionForm({ reflection, initialPrompt, onClose }) {
  const { t } = useTranslation("reflections");
  const store = useStore();
  const { formatDate } = useFormatters();
  const confirmDelete = useDeleteConfirmation();
  const { prompts, getPromptText } = usePrompts();
  const { form, ...draftForm } = useDraftForm({
    draftKey: getDraftKey({ reflection, initialPrompt }),
    schema: reflectionFormSchema,
    defaultValues: {
      prompt: reflection?.prompt ?? getPromptText(initialPrompt ?? prompts[0]),
      answer: reflection?.answer ?? "",
    },
    onSubmit(values) {
      onClose();
      if (reflection) saveRecord(store, "reflections", { ...reflection, ...values });
      else addReflection(store, values);
    },
  });
  const promptText = useWatch({ control: form.control, name: "prompt" });

  function selectNextPrompt() {
    const texts = [...new Set(prompts.map(getPromptText))];
    form.setValue("prompt", texts[(texts.indexOf(promptText) + 1) % texts.length]);
  }

  // A draft with no answer would replace the prompt of every later day.
  function close() {
    if (form.getValues("answer").trim() === "") draftForm.discardDraft();
    onClose();
  }

  function requestDelete() {
    onClose();
    confirmDelete({
      collectionName: "reflections",
      id: reflection.id,
      title: t("delete.title"),
      message: t("delete.message", { date: formatDate(reflection.date, "long") }),
    });
  }

  return { ...draftForm, form, promptText, selectNextPrompt, close, requestDelete };
}
