import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useStore } from "../../context/RuntimeContext";
import { DEFAULT_DOSE_TIME, medicationFormSchema } from "../../domain/medications/formSchemas";
import { saveMedication, setMedicationStopped } from "../../store/medications";
import { goBack } from "../goBack";
import { useNotificationPermission } from "../notifications/useNotificationPermission";
import { useDiaryForm } from "../track/useDiaryForm";

const NEW_MEDICATION = {
  name: "",
  dose: "",
  times: [DEFAULT_DOSE_TIME],
  pillsLeft: null,
  refillDate: null,
};

/** The form for a new medication, or for `medication`. */
export function useMedicationForm(medication) {
  const { t } = useTranslation("medications");
  const store = useStore();
  const { requestForReminder } = useNotificationPermission();
  const { name, dose, times, pillsLeft, refillDate } = medication ?? NEW_MEDICATION;

  function stop() {
    goBack();
    setMedicationStopped(store, medication.id, true);
  }

  const diaryForm = useDiaryForm({
    collectionName: "medications",
    record: medication,
    schema: medicationFormSchema,
    defaultValues: { name, dose, times, pillsLeft, refillDate, initialPillsLeft: pillsLeft },
    volatileFieldNames: ["pillsLeft", "initialPillsLeft", "refillDate"],
    onSave(values) {
      saveMedication(store, { medicationId: medication?.id, values });
      const hasReminder =
        values.times.length > 0 || values.pillsLeft !== null || values.refillDate !== null;
      if (hasReminder && !medication?.isStopped) requestForReminder();
    },
    getDeleteOptions: () => ({
      title: t("delete.title", { name }),
      message: t("delete.message"),
      alternativeLabel: medication.isStopped ? undefined : t("delete.stopInstead"),
      onAlternative: stop,
      onDeleted: () => router.dismissTo("/track?diary=medications"),
    }),
  });

  return { ...diaryForm, stop };
}
