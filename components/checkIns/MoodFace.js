import Svg, { Circle, Path } from "react-native-svg";
import { useTheme } from "../../context/ThemeContext";

const EYES_PATH = "M9 9.3v0.9M15 9.3v0.9";
const MOUTH_PATHS = {
  1: "M8 16.8Q12 11.2 16 16.8",
  2: "M8.5 16Q12 13.6 15.5 16",
  3: "M8.5 15h7",
  4: "M8.5 14.4Q12 17.2 15.5 14.4",
  5: "M7.8 13.6h8.4a4.3 4.3 0 0 1-8.4 0z",
};

/** A decorative face for a `mood` from 1 to 5. */
export function MoodFace({ mood, tone }) {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width={28}
      height={28}
      viewBox="0 0 24 24"
      fill="none"
      stroke={colors[tone]}
      strokeWidth={1.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle cx={12} cy={12} r={10} />
      <Path d={`${EYES_PATH}${MOUTH_PATHS[mood]}`} />
    </Svg>
  );
}
