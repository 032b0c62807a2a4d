import { useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { useStore } from "../../context/RuntimeContext";
import { listRecentActivityEntries } from "../../domain/pacing/recentActivities";
import { pacingFormSchema } from "../../domain/pacing/schemas";
import { saveRecord, selectRecords } from "../../store/records";
import { useDiaryForm } from "../track/useDiaryForm";
import { useToday } from "../useToday";
import { usePacingDay } from "./usePacingDay";

// The ratings start unset, so that a value the user never chose cannot reach the report.
const FIRST_ENTRY_VALUES = {
  activity: "",
  minutes: 15,
  effort: null,
  fatigueAfter: null,
  pain: null,
};

/** The form for a new activity, or for `entry`. */
export function usePacingForm(entry) {
  const { t } = useTranslation("pacing");
  const store = useStore();
  const { formatRelativeDate } = useFormatters();
  const today = useToday();
  // The id exists before the save, so the closing screen does not count the entry twice.
  const [id] = useState(() => entry?.id ?? store.createId());
  const [recentEntries] = useState(() =>
    listRecentActivityEntries(selectRecords(store.getState(), "pacingEntries")),
  );
  const initialEntry = entry ?? { ...(recentEntries[0] ?? FIRST_ENTRY_VALUES), date: today };
  const { id: initialId, ...defaultValues } = initialEntry;

  const diaryForm = useDiaryForm({
    collectionName: "pacingEntries",
    record: entry,
    schema: pacingFormSchema,
    defaultValues,
    volatileFieldNames: ["date"],
    onSave: (values) => saveRecord(store, "pacingEntries", { ...values, id }),
    getDeleteOptions: () => ({
      message: t("track:form.deleteMessage", {
        name: entry.activity,
        date: formatRelativeDate(entry.date),
      }),
    }),
  });
  const { form } = diaryForm;
  const [date, minutes, activity] = useWatch({
    control: form.control,
    name: ["date", "minutes", "activity"],
  });
  const unsavedEntry = useMemo(() => ({ id, date, minutes: minutes ?? 0 }), [id, date, minutes]);

  function applyRecentEntry(recentEntry) {
    for (const name of ["activity", "minutes", "effort"]) {
      form.setValue(name, recentEntry[name], { shouldValidate: true });
    }
  }

  return {
    ...diaryForm,
    activity,
    recentEntries,
    applyRecentEntry,
    day: usePacingDay(date, unsavedEntry),
  };
}
