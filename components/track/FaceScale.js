import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { useTheme } from "../../context/ThemeContext";
import { Touchable } from "../ui/Touchable";
import { Typography } from "../ui/Typography";

const MOUTH_PATH_BY_VALUE = {
  1: "M7.5 17Q12 10 16.5 17",
  2: "M8.5 16Q12 13.5 15.5 16",
  3: "M8.5 15H15.5",
  4: "M8.5 14.5Q12 17.5 15.5 14.5",
  5: "M7.5 13.5C8.5 19.5 15.5 19.5 16.5 13.5Z",
};
const VALUES = [1, 2, 3, 4, 5];

function Face({ value, tone }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={28} height={28} viewBox="0 0 24 24">
      <G
        fill="none"
        stroke={colors[tone]}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={12} cy={12} r={10} />
        <Path d={`M9 9v1M15 9v1${MOUTH_PATH_BY_VALUE[value]}`} />
      </G>
    </Svg>
  );
}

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
              <Face value={optionValue} tone={isSelected ? "onAction" : "textBody"} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
