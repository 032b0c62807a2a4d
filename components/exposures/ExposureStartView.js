import { useTranslation } from "react-i18next";
import { TARGET_MINUTE_OPTIONS } from "../../constants/exposures";
import { useFormatters } from "../../context/FormattersContext";
import { useExposureStartForm } from "../../hooks/exposures/useExposureForms";
import { FormScreen } from "../tools/FormScreen";
import { FormField } from "../ui/FormField";
import { OptionRow } from "../ui/OptionRow";
import { RowGroup } from "../ui/RowGroup";
import { TextField } from "../ui/TextField";
import { Typography } from "../ui/Typography";
import { SudsField } from "./SudsSlider";

function TargetRow({ value, onChange }) {
  const { t } = useTranslation("exposures");
  const { formatDuration } = useFormatters();
  const options = [
    { value: null, label: t("start.noTarget") },
    ...TARGET_MINUTE_OPTIONS.map((minutes) => ({ value: minutes, label: formatDuration(minutes) })),
  ];
  return (
    <RowGroup>
      <OptionRow
        title={t("start.target")}
        message={t("start.targetHint")}
        options={options}
        value={value}
        onChange={onChange}
      />
    </RowGroup>
  );
}

export function ExposureStartView({ item }) {
  const { t } = useTranslation("exposures");
  const draftForm = useExposureStartForm(item);
  const { form } = draftForm;
  return (
    <FormScreen draftForm={draftForm} title={t("start.title")} submitLabel={t("start.submit")}>
      <Typography variant="prompt" role="heading">
        {item.text}
      </Typography>
      <SudsField form={form} name="sudsBefore" label={t("start.sudsLabel")} />
      <FormField
        as={TextField}
        form={form}
        name="prediction"
        multiline
        label={t("start.prediction")}
        hint={t("start.predictionHint")}
      />
      <FormField as={TargetRow} form={form} name="targetMinutes" />
    </FormScreen>
  );
}
