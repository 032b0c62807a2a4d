import { View } from "react-native";
import { Touchable } from "./Touchable";
import { Typography } from "./Typography";

/** `options` is `[{ value, label }]`. Segments wrap to another row when the labels need it. */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-[14px] border border-divider bg-card px-1"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            className="max-w-full grow py-1"
            onPress={() => onChange(option.value)}
          >
            <View
              className={`grow items-center justify-center rounded-[10px] px-2.5 py-1 ${isSelected ? "bg-inset" : "bg-transparent"}`}
            >
              <Typography
                variant="detail"
                weight={600}
                tone={isSelected ? "textStrong" : "textSubtle"}
              >
                {option.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
