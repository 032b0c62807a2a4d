import { useId } from "react";
import { useWindowDimensions, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from "react-native-reanimated";
import Svg, { Circle, Defs, LinearGradient, Path, RadialGradient, Stop } from "react-native-svg";
import { useTheme } from "../../context/ThemeContext";
import { blendColors } from "../../design/blendColors";
import { getWaveIntensity } from "../../domain/urges/wave";
import { createWavePath } from "../calming/shapes";

// Back to front. `calmTop` and `peakTop` are the layer's top at intensity 0 and 1, as a share of
// the scene's height. A negative `periodMs` moves the layer to the right.
const LAYERS = [
  { tint: 0.1, calmTop: 0.34, peakTop: 0, periodMs: 23_000, phase: 0.6 },
  { tint: 0.16, calmTop: 0.41, peakTop: 0.1, periodMs: -17_000, phase: 3.4 },
  { tint: 0.23, calmTop: 0.48, peakTop: 0.21, periodMs: 13_000, phase: 5.2 },
  { tint: 0.31, calmTop: 0.56, peakTop: 0.33, periodMs: -19_000, phase: 1.9 },
];
const CREST_HEIGHT_SHARE = 0.3;
const MIN_CREST_SCALE = 0.4;
const SWELL_PERIOD_MS = 11_000;
const SWELL_HEIGHT = 7;
const WAVELENGTH_IN_WINDOWS = 1.25;

// The drawing is static and only its transform is animated, so no frame rasterises an SVG.
function WaveLayer({ layer, height, elapsedMs, hasDrift }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const windowWidth = useWindowDimensions().width;
  const { tint, calmTop, peakTop, periodMs, phase } = layer;
  const wavelength = windowWidth * WAVELENGTH_IN_WINDOWS;
  const width = windowWidth + wavelength;
  const crestHeight = Math.round(height * CREST_HEIGHT_SHARE);
  const amplitude = crestHeight * 0.36;
  const crestPath = createWavePath({ width, wavelength, amplitude, centerY: amplitude + 2, phase });
  const getColor = (extraTint) => blendColors(colors.canvas, colors.calm, tint + extraTint);

  const animatedStyle = useAnimatedStyle(() => {
    const intensity = getWaveIntensity(elapsedMs.get());
    const driftMs = hasDrift ? elapsedMs.get() : 0;
    const cycleCount = driftMs / periodMs;
    const swell = Math.sin((2 * Math.PI * driftMs) / SWELL_PERIOD_MS + phase) * SWELL_HEIGHT;
    return {
      transform: [
        { translateX: -wavelength * (cycleCount - Math.floor(cycleCount)) },
        { translateY: height * (calmTop + (peakTop - calmTop) * intensity) + swell * intensity },
        { scaleY: MIN_CREST_SCALE + (1 - MIN_CREST_SCALE) * intensity },
      ],
    };
  });

  return (
    <Animated.View style={[{ position: "absolute", width, height: crestHeight }, animatedStyle]}>
      <View
        className="absolute"
        style={{
          top: crestHeight - 3,
          width,
          height: height / MIN_CREST_SCALE,
          backgroundColor: getColor(0),
        }}
      />
      <Svg width={width} height={crestHeight} style={{ position: "absolute" }}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={getColor(0.11)} />
            <Stop offset={0.95} stopColor={getColor(0)} />
          </LinearGradient>
        </Defs>
        <Path d={`${crestPath}V${crestHeight}H0Z`} fill={`url(#${gradientId})`} />
        <Path d={crestPath} fill="none" stroke={getColor(0.2)} strokeWidth={1.5} />
      </Svg>
    </Animated.View>
  );
}

// The waves cover the moon as they build and uncover it as they subside.
function Moon({ height }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const centerProps = { cx: "68%", cy: height * 0.36 };
  return (
    <Svg width="100%" height={height} style={{ position: "absolute" }}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.2} stopColor={colors.calm} stopOpacity={0.24} />
          <Stop offset={1} stopColor={colors.calm} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle {...centerProps} r={height * 0.36} fill={`url(#${gradientId})`} />
      <Circle {...centerProps} r={height * 0.095} fill={colors.calm} opacity={0.45} />
    </Svg>
  );
}

/**
 * Layered waves at the shared value `elapsedMs` of a session, or a still picture at `stillAtMs`.
 * With reduced motion only the water level changes.
 */
export function WaveScene({ height, elapsedMs, stillAtMs = 0, hasMoon = true }) {
  const stillElapsedMs = useSharedValue(stillAtMs);
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden className="mt-auto self-stretch overflow-hidden" style={{ height }}>
      {hasMoon && <Moon height={height} />}
      {LAYERS.map((layer) => (
        <WaveLayer
          key={layer.tint}
          layer={layer}
          height={height}
          elapsedMs={elapsedMs ?? stillElapsedMs}
          hasDrift={Boolean(elapsedMs) && !isMotionReduced}
        />
      ))}
    </View>
  );
}
