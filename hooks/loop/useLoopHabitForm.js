import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { EVERY_WEEKDAY, habitFormSchema } from "../../domain/habits/schemas";
import { EMPTY_HABIT_VALUES } from "../../domain/habits/templates";
import { getLoopDraftKey } from "../../store/loop";
import { useDraftForm } from "../forms/useDraftForm";

const TARGET_FRACTION_DIGITS = 3;

function createTargetTexts(target, { t, formatNumber }) {
  if (!target) return {};
  const formatAmount = (value) =>
    `${formatNumber(value, TARGET_FRACTION_DIGITS)} ${target.unit}`.trim();
  return target.type === "AT_MOST"
    ? { goldText: t("atMost", { amount: formatAmount(target.value) }) }
    : { goldText: formatAmount(target.value), silverText: formatAmount(target.value / 2) };
}

/** The habit form for one plan of planLoopImport, filled with what Loop exports. */
export function useLoopHabitForm({ id, name, target, frequency }, onSubmit) {
  const { t } = useTranslation("loop");
  const { formatNumber } = useFormatters();
  // Loop exports no weekdays, so they are known only for a daily habit.
  const isDaily = frequency.repetitionCount >= frequency.dayCount;
  const { form, submit } = useDraftForm({
    draftKey: getLoopDraftKey(id),
    schema: habitFormSchema,
    defaultValues: {
      ...EMPTY_HABIT_VALUES,
      ...createTargetTexts(target, { t, formatNumber }),
      name,
      scheduleDays: isDaily ? EVERY_WEEKDAY : [],
    },
    onSubmit(values) {
      onSubmit(values);
      // The draft stays until the import, so going back or closing the app loses no text.
      return false;
    },
  });
  return { form, submit, isDaily };
}
