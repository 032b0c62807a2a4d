import { View } from "react-native";
import { FieldError } from "../ui/FieldError";
import { OptionCard } from "../ui/OptionCard";

/** A FormField control for one of `options`: `[{ value, title, description? }]`. */
export function RadioCards({ label, options, value, error, onChange }) {
  return (
    <>
      <FieldError message={error} />
      <View role="radiogroup" aria-label={label} className="gap-2">
        {options.map((option) => (
          <OptionCard
            key={option.value}
            title={option.title}
            description={option.description}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </>
  );
}
