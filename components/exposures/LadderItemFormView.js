import { useTranslation } from "react-i18next";
import { useLadderItemForm } from "../../hooks/exposures/useExposureForms";
import { FormScreen } from "../tools/FormScreen";
import { FormField } from "../ui/FormField";
import { TextField } from "../ui/TextField";
import { SafetyNotice } from "./SafetyNotice";
import { SudsField } from "./SudsSlider";

export function LadderItemFormView({ item }) {
  const { t } = useTranslation("exposures");
  const draftForm = useLadderItemForm(item);
  const { form } = draftForm;
  return (
    <FormScreen draftForm={draftForm} title={t(item ? "item.editTitle" : "item.newTitle")}>
      <FormField
        as={TextField}
        form={form}
        name="text"
        multiline
        label={t("item.textLabel")}
        hint={t("item.textHint")}
        placeholder={t("item.textPlaceholder")}
      />
      <SudsField form={form} name="anticipatedSuds" label={t("item.sudsLabel")} />
      <SafetyNotice />
    </FormScreen>
  );
}
