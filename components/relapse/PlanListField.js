import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MAX_TEXT_LENGTH } from "../../constants/limits";
import { toggleItem } from "../../utils/collections";
import { Button } from "../ui/Button";
import { FieldError } from "../ui/FieldError";
import { IconButton } from "../ui/IconButton";
import { OptionCard } from "../ui/OptionCard";
import { Section } from "../ui/Section";
import { TextField } from "../ui/TextField";

/** A FormField control for a list of texts: the user's own as fields, `suggestions` as checkboxes. */
export function PlanListField({ suggestions, value: items, error, onChange }) {
  const { t } = useTranslation("relapse");
  const ownItems = items
    .map((text, index) => ({ text, index }))
    .filter(({ text }) => !suggestions.includes(text));
  const replaceItem = (itemIndex, text) =>
    onChange(items.map((item, index) => (index === itemIndex ? text : item)));
  const removeItem = (itemIndex) => onChange(items.filter((_, index) => index !== itemIndex));

  return (
    <>
      {ownItems.map(({ text, index }, ownIndex) => (
        <View key={ownIndex} className="flex-row items-start gap-1">
          <View className="flex-1">
            <TextField
              isLabelHidden
              autoFocus={text === ""}
              label={t("form.ownItem", { number: ownIndex + 1 })}
              placeholder={t("form.ownPlaceholder")}
              characterLimit={MAX_TEXT_LENGTH}
              value={text}
              onChange={(nextText) => replaceItem(index, nextText)}
            />
          </View>
          <IconButton
            variant="plain"
            icon={X}
            label={t("form.removeItem", { number: ownIndex + 1 })}
            onPress={() => removeItem(index)}
          />
        </View>
      ))}
      <FieldError message={error} />
      <Button
        variant="secondary"
        icon={Plus}
        label={t("form.addOwn")}
        onPress={() => onChange([...items, ""])}
      />
      <Section title={t("form.suggestions")}>
        {suggestions.map((suggestion) => (
          <OptionCard
            key={suggestion}
            role="checkbox"
            title={suggestion}
            isSelected={items.includes(suggestion)}
            onPress={() => onChange(toggleItem(items, suggestion))}
          />
        ))}
      </Section>
    </>
  );
}
