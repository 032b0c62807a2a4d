import { View } from "react-native";
import { CircularProgress } from "react-native-circular-progress";
import { useTheme } from "../../context/ThemeContext";

/** `progress` is 0 to 1. `children` are centred inside the ring. */
export function ProgressRing({
  progress,
  size,
  strokeWidth,
  tone = "progress",
  children,
  ...viewProps
}) {
  const { colors } = useTheme();
  return (
    <View {...viewProps} style={{ width: size, height: size }}>
      <CircularProgress
        size={size}
        width={strokeWidth}
        fill={progress * 100}
        rotation={0}
        lineCap="round"
        tintColor={colors[tone]}
        backgroundColor={colors.divider}
      />
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </View>
  );
}
