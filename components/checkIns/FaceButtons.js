import { View } from "react-native";
import { Touchable } from "../ui/Touchable";
import { MoodFace } from "./MoodFace";

const VALUES = [1, 2, 3, 4, 5];

/** A rating from 1 to 5 in one tap. `getValueLabel(value)` names each value. */
export function FaceButtons({ label, value, getValueLabel, onChange }) {
  return (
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
  );
}
