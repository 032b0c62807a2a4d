import { useTranslation } from "react-i18next";
import { useCustomPromptForm } from "../../hooks/reflections/useCustomPromptForm";
import { Button } from "../ui/Button";
import { DraftNotice } from "../ui/DraftNotice";
import { FormField } from "../ui/FormField";
import { Sheet } from "../ui/Sheet";
import { TextField } from "../ui/TextField";

export function CustomPromptSheet({ prompt, onClose }) {
  const { t } = useTranslation("reflections");
  const { form, submit, requestDelete, ...draft } = useCustomPromptForm({ prompt, onClose });
  return (
    <Sheet title={t(prompt ? "custom.editTitle" : "custom.newTitle")} onClose={onClose}>
      <DraftNotice {...draft} />
      <FormField as={TextField} form={form} name="text" multiline label={t("custom.text")} />
      <Button label={t("common:save")} onPress={submit} />
      {prompt && <Button variant="danger" label={t("custom.delete")} onPress={requestDelete} />}
    </Sheet>
  );
}
