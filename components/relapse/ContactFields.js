import UserPlus from "lucide-react-native/icons/user-plus";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { FormField } from "../ui/FormField";
import { TextField } from "../ui/TextField";

export function ContactFields({ form }) {
  const { t } = useTranslation("relapse");
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "contacts" });
  return (
    <>
      {fields.map((field, index) => (
        <Card key={field.id}>
          <FormField
            as={TextField}
            form={form}
            name={`contacts.${index}.name`}
            label={t("contacts.name")}
            autoCapitalize="words"
            requiredMessage={t("contacts.nameRequired")}
          />
          <FormField
            as={TextField}
            form={form}
            name={`contacts.${index}.phoneNumber`}
            label={t("contacts.phoneNumber")}
            inputMode="tel"
            requiredMessage={t("contacts.invalidNumber")}
          />
          <Button variant="plain" label={t("contacts.remove")} onPress={() => remove(index)} />
        </Card>
      ))}
      <Button
        variant="secondary"
        icon={UserPlus}
        label={t("contacts.add")}
        onPress={() => append({ name: "", phoneNumber: "" })}
      />
    </>
  );
}
