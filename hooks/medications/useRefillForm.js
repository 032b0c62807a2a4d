import { useTranslation } from "react-i18next";
import { useFeedback } from "../../context/FeedbackContext";
import { useStore } from "../../context/RuntimeContext";
import { refillFormSchema } from "../../domain/medications/formSchemas";
import { refillMedication } from "../../store/medications";
import { useValidatedForm } from "../forms/useValidatedForm";
import { useToday } from "../useToday";

const DEFAULT_PILL_COUNT = 28;

export function useRefillForm({ id, refillDate }, onClose) {
  const { t } = useTranslation("medications");
  const store = useStore();
  const { showToast } = useFeedback();
  const today = useToday();
  return useValidatedForm({
    schema: refillFormSchema,
    defaultValues: {
      pillCount: DEFAULT_PILL_COUNT,
      refillDate: refillDate !== null && refillDate > today ? refillDate : null,
    },
    onSubmit(values) {
      onClose();
      showToast({ message: t("toast.refilled", { count: values.pillCount }) });
      refillMedication(store, id, values);
    },
  });
}
