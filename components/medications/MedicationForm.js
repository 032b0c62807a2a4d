import CirclePause from "lucide-react-native/icons/circle-pause";
import { useTranslation } from "react-i18next";
import { useMedicationForm } from "../../hooks/medications/useMedicationForm";
import { DiaryFormLayout } from "../track/DiaryFormLayout";
import { NumberInputRow } from "../track/NumberInputRow";
import { FormField } from "../ui/FormField";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { TextField } from "../ui/TextField";
import { DoseTimesField } from "./DoseTimesField";
import { RefillDateRow } from "./RefillDateRow";

export function MedicationForm({ medication }) {
  const { t } = useTranslation("medications");
  const medicationForm = useMedicationForm(medication);
  const { form, stop } = medicationForm;
  return (
    <DiaryFormLayout title={t("form.title")} diaryForm={medicationForm}>
      <FormField
        as={TextField}
        form={form}
        name="name"
        autoCorrect={false}
        label={t("fields.name")}
        requiredMessage={t("errors.nameRequired")}
      />
      <FormField
        as={TextField}
        form={form}
        name="dose"
        autoCapitalize="none"
        autoCorrect={false}
        label={t("fields.dose")}
        placeholder={t("form.dosePlaceholder")}
      />
      <Section title={t("fields.times")}>
        <FormField as={DoseTimesField} form={form} name="times" />
      </Section>
      <Section title={t("form.supply")} footnote={t("disclaimer")}>
        <RowGroup>
          <FormField
            as={NumberInputRow}
            form={form}
            name="pillsLeft"
            label={t("fields.pillsLeft")}
            hint={t("form.pillsHint")}
          />
          <FormField as={RefillDateRow} form={form} name="refillDate" />
        </RowGroup>
      </Section>
      {medication && !medication.isStopped && (
        <RowGroup>
          <ListRow
            icon={CirclePause}
            title={t("stop.action")}
            subtitle={t("stop.hint")}
            onPress={stop}
          />
        </RowGroup>
      )}
    </DiaryFormLayout>
  );
}
