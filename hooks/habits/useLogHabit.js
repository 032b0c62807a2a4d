import { useTranslation } from "react-i18next";
import { useFeedback } from "../../context/FeedbackContext";
import { useRuntime } from "../../context/RuntimeContext";
import { logHabit, undoHabitLog } from "../../store/habitLogs";

/** Returns the handler of a tier button. A null `pastDate` logs the day that it is at the tap. */
export function useLogHabit(habit, pastDate) {
  const { t } = useTranslation("habits");
  const { store, services } = useRuntime();
  const { showToast } = useFeedback();

  return (tier) => {
    const target = { habitId: habit.id, date: pastDate ?? store.refreshToday() };
    const { isChanged, previousLog } = logHabit(store, { ...target, tier });
    if (!isChanged) {
      if (previousLog && previousLog.tier !== tier) {
        showToast({ message: t("toast.alreadyLogged", { tier: t(`tiers.${previousLog.tier}`) }) });
      }
      return;
    }
    services.haptics.playImpact();
    showToast({
      message: t("toast.logged", { tier: t(`tiers.${tier}`) }),
      actionLabel: t("common:undo"),
      onAction: () => undoHabitLog(store, { ...target, previousLog }),
    });
  };
}
