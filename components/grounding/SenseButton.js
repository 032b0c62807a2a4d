import { arc } from "d3-shape";
import Check from "lucide-react-native/icons/check";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "../../context/ThemeContext";
import { createPebblePath } from "../calming/shapes";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { Typography } from "../ui/Typography";
import { SENSE_ICONS } from "./senseIcons";

const RIPPLE_DURATION_MS = 900;
const PEBBLE_RADII = [86, 72, 58];
const createArcPath = arc().innerRadius(93).outerRadius(99).cornerRadius(3).padAngle(0.07);

function createSegmentPath(index, segmentCount) {
  const angle = (2 * Math.PI) / segmentCount;
  return createArcPath({ startAngle: index * angle, endAngle: (index + 1) * angle });
}

// It plays once on mount. With reduced motion it jumps to its invisible end state.
function Ripple({ size }) {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: RIPPLE_DURATION_MS })), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 0.3 * (1 - progress.get()),
    transform: [{ scale: 0.5 + 0.45 * progress.get() }],
  }));
  const discStyle = { borderRadius: size / 2, backgroundColor: colors.calm };
  return <Animated.View style={[StyleSheet.absoluteFill, discStyle, animatedStyle]} />;
}

/** The large tap target. Its ring has one segment for each item of `sense`. */
export function SenseButton({ sense, noticedCount, size, onPress }) {
  const { t } = useTranslation("grounding");
  const { colors } = useTheme();
  const { id, itemCount } = sense;
  const countText = t("noticedCount", { noticedCount, itemCount });

  return (
    <Touchable
      aria-label={t("noticeLabel", { countText })}
      className="items-center justify-center gap-2 rounded-full"
      style={{ width: size, height: size }}
      onPress={onPress}
    >
      {noticedCount > 0 && <Ripple key={noticedCount} size={size} />}
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox="-100 -100 200 200"
        style={StyleSheet.absoluteFill}
      >
        {PEBBLE_RADII.map((radius) => (
          <Path
            key={radius}
            d={createPebblePath(radius, radius + itemCount)}
            fill={colors.calm}
            opacity={0.07 + 0.04 * (noticedCount / itemCount)}
          />
        ))}
        {Array.from({ length: itemCount }, (_, index) => (
          <Path
            key={index}
            d={createSegmentPath(index, itemCount)}
            fill={colors.calm}
            opacity={index < noticedCount ? 1 : 0.2}
          />
        ))}
      </Svg>
      <Icon
        icon={noticedCount === itemCount ? Check : SENSE_ICONS[id]}
        size={size / 5}
        tone="calm"
      />
      <Typography variant="prompt" aria-live="polite">
        {countText}
      </Typography>
    </Touchable>
  );
}
