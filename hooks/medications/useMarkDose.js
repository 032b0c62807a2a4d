import { useTranslation } from "react-i18next";
import { useFeedback } from "../../context/FeedbackContext";
import { useRuntime } from "../../context/RuntimeContext";
import { createSlotLog, deleteDoseLog, saveDoseLog } from "../../store/doses";
import { useRepeatConfirmation } from "./useRepeatConfirmation";

/** Returns `markDose(taken)` for `slot`, or for an as-needed dose when there is no slot. */
export function useMarkDose(medication, slot) {
  const { t } = useTranslation("medications");
  const { store, services } = useRuntime();
  const { showToast } = useFeedback();
  const confirmIfRepeated = useRepeatConfirmation();
  const target = slot ?? { medicationId: medication.id, scheduledDate: null, scheduledTime: null };

  return (taken) => {
    const { log, previousLog } = createSlotLog(store, target, taken);
    confirmIfRepeated(medication, log, () => {
      saveDoseLog(store, log);
      services.haptics.playImpact();
      showToast({
        message: t(taken ? "toast.taken" : "toast.skipped", { name: medication.name }),
        actionLabel: t("common:undo"),
        onAction: () =>
          previousLog ? saveDoseLog(store, previousLog) : deleteDoseLog(store, log.id),
      });
    });
  };
}
