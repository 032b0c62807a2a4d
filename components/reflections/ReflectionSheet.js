import Shuffle from "lucide-react-native/icons/shuffle";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { useReflectionForm } from "../../hooks/reflections/useReflectionForm";
import { Button } from "../ui/Button";
import { DraftNotice } from "../ui/DraftNotice";
import { FormField } from "../ui/FormField";
import { IconButton } from "../ui/IconButton";
import { Sheet } from "../ui/Sheet";
import { TextField } from "../ui/TextField";
import { Typography } from "../ui/Typography";

/** Writes a new reflection, or edits `reflection`. */
export function ReflectionSheet({ reflection, initialPrompt, onClose }) {
  const { t } = useTranslation("reflections");
  const { formatRelativeDate } = useFormatters();
  const { form, submit, promptText, selectNextPrompt, close, requestDelete, ...draft } =
    useReflectionForm({ reflection, initialPrompt, onClose });

  return (
    <Sheet title={reflection ? formatRelativeDate(reflection.date) : t("today")} onClose={close}>
      <DraftNotice {...draft} />
      <View className="min-h-16 flex-row items-center rounded-control bg-therapyTint py-2 pl-4 pr-1">
        <Typography variant="heading" aria-live="polite" className="flex-1 py-1 pr-2">
          {promptText}
        </Typography>
        {!reflection && (
          <IconButton
            variant="plain"
            tone="therapy"
            icon={Shuffle}
            label={t("nextPrompt")}
            onPress={selectNextPrompt}
          />
        )}
      </View>
      <FormField
        as={TextField}
        form={form}
        name="answer"
        multiline
        label={t("answer")}
        placeholder={t("answerPlaceholder")}
      />
      <Button label={t("common:save")} onPress={submit} />
      {reflection && <Button variant="danger" label={t("delete.action")} onPress={requestDelete} />}
    </Sheet>
  );
}
