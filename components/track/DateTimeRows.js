import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useStore } from "../../context/RuntimeContext";
import { toDayEpochMs } from "../../domain/track/dayTimes";
import { useDayOptions } from "../../hooks/track/useDayOptions";
import { useToday } from "../../hooks/useToday";
import { FormField } from "../ui/FormField";
import { DateRow, TimeRow } from "../ui/PickerRows";
import { RowGroup } from "../ui/RowGroup";

/** The `date` and `time` fields of `form`. A time that has not come yet is pointed out. */
export function DateTimeRows({ form }) {
  const { t } = useTranslation("track");
  const today = useToday();
  const dayOptions = useDayOptions();
  const nowMs = useStore().getNowMs();
  const [date, time] = useWatch({ control: form.control, name: ["date", "time"] });
  const isFuture = toDayEpochMs({ date, time }, dayOptions) > nowMs;
  return (
    <RowGroup>
      <DateRow
        icon={Calendar}
        label={t("form.day")}
        value={date}
        maxDate={today}
        onChange={(selectedDate) => {
          form.setValue("date", selectedDate);
          form.trigger("time");
        }}
      />
      <FormField
        as={TimeRow}
        form={form}
        name="time"
        icon={Clock}
        label={t("form.time")}
        subtitle={isFuture ? t("form.laterToday") : undefined}
      />
    </RowGroup>
  );
}
