import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { useStore } from "../../context/RuntimeContext";
import { mealFormSchema } from "../../domain/meals/schemas";
import { splitTimestamp } from "../../domain/track/dayTimes";
import { saveMealEntry } from "../../store/meals";
import { useDayOptions } from "../track/useDayOptions";
import { useDiaryForm } from "../track/useDiaryForm";
import { useRecords } from "../useRecords";

const FIRST_ENTRY_VALUES = { kind: "meal", satietyBefore: 3, satietyAfter: 6, mood: 3 };

/** The form for a new meal or snack, or for `entry`. */
export function useMealForm(entry) {
  const { t } = useTranslation("meals");
  const store = useStore();
  const { formatTimestamp } = useFormatters();
  const dayOptions = useDayOptions();
  const lastEntry = useRecords("mealEntries").at(-1) ?? FIRST_ENTRY_VALUES;
  const initialEntry = entry ?? { ...lastEntry, note: "", at: store.getTimestamp() };
  return useDiaryForm({
    collectionName: "mealEntries",
    record: entry,
    schema: mealFormSchema,
    defaultValues: mealFormSchema.parse({
      ...initialEntry,
      ...splitTimestamp(initialEntry.at, dayOptions),
    }),
    volatileFieldNames: ["date", "time"],
    onSave: (values) => saveMealEntry(store, { entry, values }),
    getDeleteOptions: () => ({
      message: t("track:form.deleteMessage", {
        name: t(`kinds.${entry.kind}`),
        date: formatTimestamp(entry.at),
      }),
    }),
  });
}
