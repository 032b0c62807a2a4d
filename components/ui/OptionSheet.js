import { View } from "react-native";
import { OptionCard } from "./OptionCard";
import { Sheet } from "./Sheet";
import { Typography } from "./Typography";

/** Picks one of `options`: `[{ value, label, description?, leading? }]`. */
export function OptionSheet({ title, message, options, value, onChange, onClose }) {
  function select(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {message && <Typography>{message}</Typography>}
      <View role="radiogroup" aria-label={title} className="gap-2">
        {options.map((option) => (
          <OptionCard
            key={option.value}
            title={option.label}
            description={option.description}
            leading={option.leading}
            isSelected={option.value === value}
            onPress={() => select(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}
