import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from "react-native-reanimated";
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from "react-native-svg";
import { useTheme } from "../../context/ThemeContext";
import {
  CYCLE_DURATION_MS,
  getBreathExpansion,
  PHASE_DURATION_MS,
} from "../../domain/breathing/breathCycle";
import { createPebblePath } from "../calming/shapes";

const VIEW_BOX = "-100 -100 200 200";
const TRACK_RADIUS = 96;
// Outermost first. `minScale` is the scale at the end of an exhale.
const LAYERS = [
  { radius: 92, minScale: 0.58, opacity: 0.12, degreesPerCycle: 34 },
  { radius: 80, minScale: 0.64, opacity: 0.14, degreesPerCycle: -46 },
  { radius: 68, minScale: 0.72, opacity: 0.16, degreesPerCycle: 58 },
  { radius: 56, minScale: 0.84, opacity: 0.22, degreesPerCycle: -28 },
];

function OrbLayer({ layer, size, elapsedMs }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const isMotionReduced = useReducedMotion();
  const { radius, minScale, opacity, degreesPerCycle } = layer;
  const animatedStyle = useAnimatedStyle(() => {
    const expansion = getBreathExpansion(elapsedMs.get());
    if (isMotionReduced) return { opacity: 0.35 + 0.65 * expansion };
    const degrees = (elapsedMs.get() / CYCLE_DURATION_MS) * degreesPerCycle;
    const scale = minScale + (1 - minScale) * expansion;
    return { transform: [{ scale }, { rotate: `${degrees}deg` }] };
  });

  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Defs>
          <RadialGradient id={gradientId} cx="42%" cy="42%" r="60%">
            <Stop offset={0.3} stopColor={colors.calm} stopOpacity={opacity * 0.45} />
            <Stop offset={1} stopColor={colors.calm} stopOpacity={opacity} />
          </RadialGradient>
        </Defs>
        <Path
          d={createPebblePath(radius, degreesPerCycle)}
          fill={`url(#${gradientId})`}
          stroke={colors.calm}
          strokeOpacity={opacity}
          strokeWidth={0.5}
        />
      </Svg>
    </Animated.View>
  );
}

/** A marker that rises along the track on the inhale and descends on the exhale. */
function CycleMarker({ size, elapsedMs }) {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(elapsedMs.get() / CYCLE_DURATION_MS) * 360}deg` }],
  }));
  return (
    <>
      <Svg width={size} height={size} viewBox={VIEW_BOX} opacity={0.35}>
        <Circle r={TRACK_RADIUS} fill="none" stroke={colors.calm} strokeWidth={0.5} />
        <Circle cy={-TRACK_RADIUS} r={1.6} fill={colors.calm} />
        <Circle cy={TRACK_RADIUS} r={1.6} fill={colors.calm} />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          <Circle cy={TRACK_RADIUS} r={3.4} fill={colors.calm} />
        </Svg>
      </Animated.View>
    </>
  );
}

/**
 * Expands and contracts with the shared value `elapsedMs`; without one it is a still picture.
 * With reduced motion it keeps its size and changes only its opacity.
 */
export function BreathingOrb({ size, elapsedMs, children }) {
  const stillElapsedMs = useSharedValue(PHASE_DURATION_MS);
  const isMotionReduced = useReducedMotion();
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute inset-0">
        {elapsedMs && !isMotionReduced && <CycleMarker size={size} elapsedMs={elapsedMs} />}
        {LAYERS.map((layer) => (
          <OrbLayer
            key={layer.radius}
            layer={layer}
            size={size}
            elapsedMs={elapsedMs ?? stillElapsedMs}
          />
        ))}
      </View>
      {children}
    </View>
  );
}
