import Pill from "lucide-react-native/icons/pill";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { useDoseForm } from "../../hooks/medications/useDoseForm";
import { DateTimeRows } from "../track/DateTimeRows";
import { DiaryFormLayout } from "../track/DiaryFormLayout";
import { FormField } from "../ui/FormField";
import { OptionRow } from "../ui/OptionRow";
import { RowGroup } from "../ui/RowGroup";
import { SegmentedControl } from "../ui/SegmentedControl";
import { TextField } from "../ui/TextField";

export function DoseForm({ medication, log }) {
  const { t } = useTranslation("medications");
  const { formatTime } = useFormatters();
  const doseForm = useDoseForm(medication, log);
  const { form } = doseForm;
  // An old log can answer a time that the medication no longer has.
  const times = [...new Set([...medication.times, log?.scheduledTime])].filter(Boolean).sort();
  return (
    <DiaryFormLayout title={medication.name} diaryForm={doseForm}>
      <FormField
        as={SegmentedControl}
        form={form}
        name="taken"
        label={t("fields.taken")}
        options={[
          { value: true, label: t("dose.taken") },
          { value: false, label: t("dose.skipped") },
        ]}
      />
      <DateTimeRows form={form} />
      {times.length > 0 && (
        <RowGroup>
          <FormField
            as={OptionRow}
            form={form}
            name="scheduledTime"
            icon={Pill}
            title={t("fields.scheduledTime")}
            options={[
              ...times.map((time) => ({ value: time, label: formatTime(time) })),
              { value: null, label: t("dose.unscheduled") },
            ]}
          />
        </RowGroup>
      )}
      <FormField
        as={TextField}
        form={form}
        name="sideEffects"
        multiline
        label={t("fields.sideEffects")}
        hint={t("dose.sideEffectsHint")}
      />
    </DiaryFormLayout>
  );
}
