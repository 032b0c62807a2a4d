import { useTranslation } from "react-i18next";
import { useExposureEditForm } from "../../hooks/exposures/useExposureForms";
import { FormScreen } from "../tools/FormScreen";
import { FormField } from "../ui/FormField";
import { TextField } from "../ui/TextField";
import { SudsField } from "./SudsSlider";

export function ExposureEditView({ exposure }) {
  const { t } = useTranslation("exposures");
  const draftForm = useExposureEditForm(exposure);
  const { form } = draftForm;
  return (
    <FormScreen draftForm={draftForm} title={t("edit.title")}>
      <FormField
        as={TextField}
        form={form}
        name="prediction"
        multiline
        label={t("result.prediction")}
      />
      <FormField as={TextField} form={form} name="outcome" multiline label={t("result.outcome")} />
      <SudsField form={form} name="sudsBefore" label={t("tools:before")} />
      {exposure.sudsReadings.map(({ minute }, index) => (
        <SudsField
          key={index}
          form={form}
          name={`sudsReadings.${index}.suds`}
          label={t("edit.reading", { minute })}
        />
      ))}
      <SudsField form={form} name="sudsAfter" label={t("tools:after")} />
    </FormScreen>
  );
}
