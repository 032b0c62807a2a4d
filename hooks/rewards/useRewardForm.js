import { useTranslation } from "react-i18next";
import { useStore } from "../../context/RuntimeContext";
import { rewardFormSchema } from "../../domain/rewards/redemption";
import { saveRecord } from "../../store/records";
import { useDraftForm } from "../forms/useDraftForm";
import { useDeleteConfirmation } from "../useDeleteConfirmation";

/** `reward` is undefined for a new one. */
export function useRewardForm({ reward, onClose }) {
  const { t } = useTranslation("rewards");
  const store = useStore();
  const confirmDelete = useDeleteConfirmation();
  const draftForm = useDraftForm({
    draftKey: `rewards:${reward?.id ?? "new"}`,
    schema: rewardFormSchema,
    defaultValues: { name: reward?.name ?? "", cost: String(reward?.cost ?? "") },
    onSubmit(values) {
      onClose();
      saveRecord(store, "rewards", { id: reward?.id ?? store.createId(), ...values });
    },
  });

  function applySuggestion({ id, cost }) {
    draftForm.form.setValue("name", t(`suggestions.${id}`), { shouldValidate: true });
    draftForm.form.setValue("cost", String(cost), { shouldValidate: true });
  }

  function requestDelete() {
    onClose();
    confirmDelete({
      collectionName: "rewards",
      id: reward.id,
      title: t("delete.title", { name: reward.name }),
      message: t("delete.message"),
    });
  }

  return { ...draftForm, applySuggestion, requestDelete };
}
