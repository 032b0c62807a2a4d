import { router } from "expo-router";
import { useEffect } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../context/FeedbackContext";
import { useFormatters } from "../../context/FormattersContext";
import { useSelector, useStore } from "../../context/RuntimeContext";
import {
  computeSleepPreview,
  createNewSleepValues,
  createSleepFormSchema,
  toSleepEntryFields,
  toSleepFormValues,
} from "../../domain/sleep/sleepForm";
import { countFinalAwakeMinutes } from "../../domain/sleep/sleepMetrics";
import { findOtherSleepEntry, saveSleepEntry } from "../../store/sleep";
import { addDays } from "../../utils/dates";
import { useDiaryForm } from "../track/useDiaryForm";
import { useRecords } from "../useRecords";
import { useToday } from "../useToday";

/** The form for a new night, or for `entry`. */
export function useSleepForm(entry) {
  const { t } = useTranslation("sleep");
  const store = useStore();
  const { formatDate, formatDuration } = useFormatters();
  const { requestConfirmation } = useFeedback();
  const today = useToday();
  const lastEntry = useRecords("sleepEntries").at(-1);
  const timeZone = useSelector((state) => entry?.timeZone ?? state.timeZone);
  const findOtherEntry = (nightOf) => findOtherSleepEntry(store.getState(), nightOf, entry?.id);

  const diaryForm = useDiaryForm({
    collectionName: "sleepEntries",
    record: entry,
    schema: createSleepFormSchema({
      timeZone,
      hasOtherEntry: (nightOf) => findOtherEntry(nightOf) !== undefined,
      getNowMs: store.getNowMs,
    }),
    defaultValues: entry
      ? toSleepFormValues(entry)
      : createNewSleepValues(addDays(today, -1), lastEntry),
    volatileFieldNames: ["nightOf"],
    onSave: (values) => saveSleepEntry(store, { entry, values, timeZone }),
    getDeleteOptions: () => ({
      message: t("form.deleteMessage", { date: formatDate(entry.nightOf, "long") }),
    }),
  });
  const { form, submit } = diaryForm;
  const values = useWatch({ control: form.control });

  // The rules span several fields, and react-hook-form updates only the changed field's error.
  useEffect(() => {
    form.trigger();
  }, [form, values]);

  function offerFinalAwakeMinutes(validValues) {
    const awakeMin = countFinalAwakeMinutes(toSleepEntryFields(validValues, timeZone));
    if (awakeMin <= validValues.wasoMin) return submit();
    const duration = formatDuration(awakeMin);
    return requestConfirmation({
      title: t("awakeOffer.title"),
      message: t("awakeOffer.message", { duration, entered: formatDuration(validValues.wasoMin) }),
      confirmLabel: t("awakeOffer.add", { duration }),
      alternativeLabel: t("awakeOffer.keep"),
      onConfirm() {
        form.setValue("wasoMin", validValues.wasoMin + awakeMin);
        submit();
      },
      onAlternative: submit,
    });
  }

  return {
    ...diaryForm,
    submit: () => form.handleSubmit(offerFinalAwakeMinutes)(),
    values,
    preview: computeSleepPreview(values, timeZone),
    hasOtherEntry:
      Boolean(form.formState.errors.nightOf) && findOtherEntry(values.nightOf) !== undefined,
    openOtherEntry: () => router.replace(`/sleep/${findOtherEntry(values.nightOf).id}`),
  };
}
