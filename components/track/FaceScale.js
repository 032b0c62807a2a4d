import { View } from "react-native";
import { MoodFace } from "../checkIns/MoodFace";
import { Touchable } from "../ui/Touchable";
import { Typography } from "../ui/Typography";

const VALUES = [1, 2, 3, 4, 5];

/** A rating from 1 to 5 in one tap. `getValueLabel(value)` names each value. */
export function FaceScale({ label, value, getValueLabel, onChange }) {
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Typography variant="heading" className="shrink">
          {label}
        </Typography>
        <Typography variant="control" tone="therapy" className="shrink">
          {getValueLabel(value)}
        </Typography>
      </View>
      <View role="radiogroup" aria-label={label} className="flex-row gap-1.5">
        {VALUES.map((optionValue) => {
          const isSelected = optionValue === value;
          return (
            <Touchable
              key={optionValue}
              role="radio"
              aria-label={getValueLabel(optionValue)}
              aria-checked={isSelected}
              className={`flex-1 items-center justify-center rounded-control ${isSelected ? "bg-action" : "bg-inset"}`}
              onPress={() => onChange(optionValue)}
            >
              <MoodFace mood={optionValue} tone={isSelected ? "onAction" : "textBody"} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
