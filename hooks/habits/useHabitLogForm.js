import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { useSelector, useStore } from "../../context/RuntimeContext";
import { habitLogFormSchema } from "../../domain/habits/schemas";
import { saveHabitLog, selectHabitLog } from "../../store/habitLogs";
import { useDraftForm } from "../forms/useDraftForm";
import { useDeleteConfirmation } from "../useDeleteConfirmation";

export function useHabitLogForm({ habit, date, onClose }) {
  const { t } = useTranslation("habits");
  const store = useStore();
  const { formatDate } = useFormatters();
  const confirmDelete = useDeleteConfirmation();
  const log = useSelector((state) => selectHabitLog(state, habit.id, date));
  const draftForm = useDraftForm({
    // The key omits the log's id, so the draft outlasts a tier button that creates the log.
    draftKey: `habits:${habit.id}:${date}`,
    schema: habitLogFormSchema,
    defaultValues: { tier: log?.tier ?? "bronze", note: log?.note ?? "" },
    volatileFieldNames: ["tier"],
    onSubmit(values) {
      onClose();
      saveHabitLog(store, { habitId: habit.id, date, ...values });
    },
  });

  function requestDelete() {
    onClose();
    confirmDelete({
      collectionName: "habitLogs",
      id: log.id,
      title: t("log.deleteTitle"),
      message: t("log.deleteMessage", { date: formatDate(date, "long") }),
      onDeleted: draftForm.discardDraft,
    });
  }

  return { ...draftForm, isExistingLog: log !== undefined, requestDelete };
}
