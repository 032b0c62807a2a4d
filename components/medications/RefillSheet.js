import { useTranslation } from "react-i18next";
import { useMedicationTexts } from "../../hooks/medications/useMedicationTexts";
import { useRefillForm } from "../../hooks/medications/useRefillForm";
import { NumberInputRow } from "../track/NumberInputRow";
import { Button } from "../ui/Button";
import { FormField } from "../ui/FormField";
import { RowGroup } from "../ui/RowGroup";
import { Sheet } from "../ui/Sheet";
import { Typography } from "../ui/Typography";
import { RefillDateRow } from "./RefillDateRow";

export function RefillSheet({ medication, onClose }) {
  const { t } = useTranslation("medications");
  const { stockText } = useMedicationTexts(medication);
  const { form, submit } = useRefillForm(medication, onClose);
  return (
    <Sheet title={t("refill.title", { name: medication.name })} onClose={onClose}>
      {stockText && <Typography>{stockText}</Typography>}
      <RowGroup>
        <FormField
          as={NumberInputRow}
          form={form}
          name="pillCount"
          label={t("refill.pillCount")}
          requiredMessage={t("track:form.positiveNumberRequired")}
        />
        <FormField as={RefillDateRow} form={form} name="refillDate" />
      </RowGroup>
      <Button label={t("refill.confirm")} onPress={submit} />
    </Sheet>
  );
}
