import { useId } from "react";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";
import { useTheme } from "../../context/ThemeContext";

/** A soft radial tint for ScreenLayout's `background`. */
export function BackgroundGlow() {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <Svg aria-hidden width="100%" height="100%">
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="42%" r="62%">
          <Stop offset={0} stopColor={colors.calm} stopOpacity={0.13} />
          <Stop offset={0.5} stopColor={colors.calm} stopOpacity={0.05} />
          <Stop offset={1} stopColor={colors.calm} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
