import { useStore } from "../../context/RuntimeContext";
import {
  exposureEditFormSchema,
  exposureStartFormSchema,
  ladderItemFormSchema,
} from "../../domain/exposures/schemas";
import { createLadderItem, startExposure } from "../../store/exposures";
import { saveRecord } from "../../store/records";
import { useDraftForm } from "../forms/useDraftForm";
import { goBack } from "../goBack";
import { useNotificationPermission } from "../notifications/useNotificationPermission";
import { useRecords } from "../useRecords";

/** Edits `item`, or adds a ladder item when it is undefined. */
export function useLadderItemForm(item) {
  const store = useStore();
  return useDraftForm({
    draftKey: `ladderItems:${item?.id ?? "new"}`,
    schema: ladderItemFormSchema,
    defaultValues: item ? ladderItemFormSchema.parse(item) : { text: "", anticipatedSuds: null },
    onSubmit(values) {
      const savedItem = item ? { ...item, ...values } : createLadderItem(store, values);
      saveRecord(store, "ladderItems", savedItem);
      goBack();
    },
  });
}

export function useExposureStartForm(item) {
  const store = useStore();
  const { requestForTimer } = useNotificationPermission();
  const targetMinutes = useRecords("exposures").at(-1)?.targetMinutes ?? null;
  return useDraftForm({
    draftKey: `ladderItems:${item.id}:start`,
    schema: exposureStartFormSchema,
    defaultValues: { sudsBefore: null, prediction: "", targetMinutes },
    onSubmit(values) {
      startExposure(store, { ...values, ladderItemId: item.id });
      requestForTimer();
    },
  });
}

export function useExposureEditForm(exposure) {
  const store = useStore();
  return useDraftForm({
    draftKey: `exposures:${exposure.id}`,
    schema: exposureEditFormSchema,
    defaultValues: exposureEditFormSchema.parse(exposure),
    onSubmit(values) {
      saveRecord(store, "exposures", { ...exposure, ...values });
      goBack();
    },
  });
}
