import { View } from "react-native";
import { useTheme } from "../../context/ThemeContext";

/** `progress` is 0 to 1. */
export function ProgressBar({ progress, label, tone = "progress" }) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-inset"
    >
      <View
        className="h-2 rounded-full"
        style={{ width: `${percent}%`, backgroundColor: colors[tone] }}
      />
    </View>
  );
}
