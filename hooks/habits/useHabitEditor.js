import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { MAX_ACTIVE_HABIT_COUNT } from "../../constants/limits";
import { useFeedback } from "../../context/FeedbackContext";
import { useStore } from "../../context/RuntimeContext";
import { habitFormSchema } from "../../domain/habits/schemas";
import { EMPTY_HABIT_VALUES } from "../../domain/habits/templates";
import { selectHabitHistory } from "../../store/habitHistories";
import { addHabit, isHabitLimitReached, updateHabit } from "../../store/habits";
import { useDraftForm } from "../forms/useDraftForm";
import { goBack } from "../goBack";
import { useDeleteConfirmation } from "../useDeleteConfirmation";

/** Returns `hasCapacity()`, which tells the user when no more habits can be active. */
export function useHabitCapacityCheck() {
  const { t } = useTranslation("habits");
  const store = useStore();
  const { showToast } = useFeedback();
  return () => {
    if (!isHabitLimitReached(store.getState())) return true;
    showToast({ message: t("limitReached", { maximum: MAX_ACTIVE_HABIT_COUNT }), tone: "warning" });
    return false;
  };
}

export function useNewHabitForm() {
  const store = useStore();
  const hasCapacity = useHabitCapacityCheck();
  return useDraftForm({
    draftKey: "habits:new",
    schema: habitFormSchema,
    defaultValues: EMPTY_HABIT_VALUES,
    onSubmit(values) {
      if (!hasCapacity()) return false;
      addHabit(store, values);
      goBack();
      return true;
    },
  });
}

export function useRestoreHabit() {
  const store = useStore();
  const hasCapacity = useHabitCapacityCheck();
  return (habit) => hasCapacity() && updateHabit(store, habit.id, { archived: false });
}

export function useHabitEditor(habit) {
  const { t } = useTranslation("habits");
  const store = useStore();
  const { showToast } = useFeedback();
  const confirmDelete = useDeleteConfirmation();
  const restoreHabit = useRestoreHabit();
  const draftForm = useDraftForm({
    draftKey: `habits:${habit.id}`,
    schema: habitFormSchema,
    defaultValues: habitFormSchema.parse(habit),
    onSubmit(values) {
      updateHabit(store, habit.id, values);
      goBack();
    },
  });

  function archive() {
    updateHabit(store, habit.id, { archived: true });
    router.dismissTo("/");
    showToast({
      message: t("toast.archived"),
      actionLabel: t("common:undo"),
      onAction: () => restoreHabit(habit),
    });
  }

  function requestDelete() {
    const count = selectHabitHistory(store.getState(), habit.id).logByDate.size;
    confirmDelete({
      collectionName: "habits",
      id: habit.id,
      title: t("delete.title", { name: habit.name }),
      message: count === 0 ? t("delete.messageWithoutLogs") : t("delete.message", { count }),
      alternativeLabel: habit.archived ? undefined : t("delete.archiveInstead"),
      onAlternative: archive,
      onDeleted: () => router.dismissTo("/"),
    });
  }

  return { ...draftForm, archive, restore: () => restoreHabit(habit), requestDelete };
}
