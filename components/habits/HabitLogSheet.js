import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { useHabitLogForm } from "../../hooks/habits/useHabitLogForm";
import { Button } from "../ui/Button";
import { DraftNotice } from "../ui/DraftNotice";
import { FormField } from "../ui/FormField";
import { Sheet } from "../ui/Sheet";
import { TextField } from "../ui/TextField";
import { TierButtons } from "./TierButtons";

export function HabitLogSheet({ habit, date, onClose }) {
  const { t } = useTranslation("habits");
  const { formatRelativeDate } = useFormatters();
  const { form, submit, isExistingLog, requestDelete, ...draft } = useHabitLogForm({
    habit,
    date,
    onClose,
  });
  return (
    <Sheet title={formatRelativeDate(date)} onClose={onClose}>
      <DraftNotice {...draft} />
      <FormField as={TierButtons} form={form} name="tier" habit={habit} />
      <FormField as={TextField} form={form} name="note" multiline label={t("log.note")} />
      <Button label={t("common:save")} onPress={submit} />
      {isExistingLog && <Button variant="danger" label={t("log.delete")} onPress={requestDelete} />}
    </Sheet>
  );
}
