import Calendar from "lucide-react-native/icons/calendar";
import { useTranslation } from "react-i18next";
import { useToday } from "../../hooks/useToday";
import { Button } from "../ui/Button";
import { DateRow } from "../ui/PickerRows";

/** A row of a RowGroup for an optional date that is today or later. */
export function RefillDateRow({ value, onChange }) {
  const { t } = useTranslation("medications");
  const today = useToday();
  return (
    <>
      <DateRow
        icon={Calendar}
        label={t("fields.refillDate")}
        value={value}
        minDate={today}
        onChange={onChange}
      />
      {value !== null && (
        <Button isPill variant="plain" label={t("form.clearDate")} onPress={() => onChange(null)} />
      )}
    </>
  );
}
