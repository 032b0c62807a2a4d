import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "../../context/ThemeContext";
import { applyOpacity } from "../../design/theme";
import { Icon } from "../ui/Icon";
import { LESSON_APPEARANCE } from "./lessonAppearance";

const HILL_PATHS = [
  "M0 62Q50 34 110 52T220 46T350 30V100H0Z",
  "M0 72Q70 86 140 68T270 66T350 58V100H0Z",
  "M0 90Q60 74 130 86T260 86T350 78V100H0Z",
];

/** The decorative picture of a lesson: its icon above hills in its tone. */
export function LessonBanner({ lessonId, className = "" }) {
  const { colors } = useTheme();
  const { icon, tone } = LESSON_APPEARANCE[lessonId];
  return (
    <View aria-hidden className={`h-28 justify-center overflow-hidden ${className}`}>
      <LinearGradient
        colors={[applyOpacity(colors[tone], 0.2), applyOpacity(colors[tone], 0.06)]}
        style={StyleSheet.absoluteFill}
      />
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 350 100" preserveAspectRatio="none">
          {HILL_PATHS.map((path) => (
            <Path key={path} d={path} fill={colors[tone]} opacity={0.16} />
          ))}
        </Svg>
      </View>
      <View className="ml-4 h-16 w-16 items-center justify-center rounded-full bg-card">
        <Icon icon={icon} tone={tone} size={30} />
      </View>
    </View>
  );
}
