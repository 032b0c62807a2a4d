import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { useStore } from "../../context/RuntimeContext";
import { findNearestTime } from "../../domain/medications/doseSlots";
import { createDoseFormSchema } from "../../domain/medications/formSchemas";
import { splitTimestamp } from "../../domain/track/dayTimes";
import { createFormLog, deleteDoseLog, findRepeatedLog, saveDoseLog } from "../../store/doses";
import { goBack } from "../goBack";
import { useDayOptions } from "../track/useDayOptions";
import { useDiaryForm } from "../track/useDiaryForm";
import { useRepeatConfirmation } from "./useRepeatConfirmation";

/** The form for a new dose of `medication`, or for its `log`. */
export function useDoseForm(medication, log) {
  const { t } = useTranslation("medications");
  const store = useStore();
  const { formatTimestamp } = useFormatters();
  const dayOptions = useDayOptions();
  const confirmIfRepeated = useRepeatConfirmation();
  const { date, time } = splitTimestamp(log?.at ?? store.getTimestamp(), dayOptions);
  const { taken, scheduledTime, sideEffects } = log ?? {
    taken: true,
    scheduledTime: findNearestTime(medication.times, time),
    sideEffects: "",
  };
  const createLog = (values) => createFormLog(store, { medicationId: medication.id, log, values });

  const diaryForm = useDiaryForm({
    collectionName: "doseLogs",
    record: log,
    draftKey: log ? `doseLogs:${log.id}` : `medications:${medication.id}:dose`,
    schema: createDoseFormSchema({ dayOptions, getNowMs: store.getNowMs }),
    defaultValues: { date, time, taken, scheduledTime, sideEffects },
    volatileFieldNames: ["date", "time", "scheduledTime", "taken"],
    onSave: (values) => saveDoseLog(store, createLog(values)),
    getDeleteOptions: () => ({
      message: t(log.isPillDeducted ? "dose.deleteMessageWithPill" : "track:form.deleteMessage", {
        name: medication.name,
        date: formatTimestamp(log.at),
      }),
      onConfirm() {
        goBack();
        deleteDoseLog(store, log.id);
      },
    }),
  });

  function confirmAndSubmit(values) {
    const isKnownRepeat = log && findRepeatedLog(store.getState(), log);
    if (isKnownRepeat) return diaryForm.submit();
    return confirmIfRepeated(medication, createLog(values), diaryForm.submit);
  }

  return { ...diaryForm, submit: () => diaryForm.form.handleSubmit(confirmAndSubmit)() };
}
