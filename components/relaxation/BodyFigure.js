import { memo, useId } from "react";
import { View } from "react-native";
import Animated, { Easing, useAnimatedStyle, withTiming } from "react-native-reanimated";
import Svg, { ClipPath, Defs, Ellipse, G, Path, RadialGradient, Stop } from "react-native-svg";
import { useTheme } from "../../context/ThemeContext";
import { blendColors } from "../../design/blendColors";
import {
  BODY_AREAS,
  BODY_PATH,
  FACE_PATH,
  FULL_BODY_FOCUS,
  MAX_ZOOM,
  VIEW_BOX_SIZE,
} from "./bodyGeometry";

const FOCUS_TIMING = { duration: 1200, easing: Easing.inOut(Easing.cubic) };
const VIEW_BOX = `${-VIEW_BOX_SIZE / 2} 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`;

function AreaHighlight({ area, opacity }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const clipPathId = useId();
  const centerXs = area.x === 0 ? [0] : [-area.x, area.x];
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.5} stopColor={colors.calm} stopOpacity={opacity} />
          <Stop offset={1} stopColor={colors.calm} stopOpacity={0} />
        </RadialGradient>
        <ClipPath id={clipPathId}>
          <Path d={BODY_PATH} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipPathId})`}>
        {centerXs.map((centerX) => (
          <Ellipse
            key={centerX}
            cx={centerX}
            cy={area.y}
            rx={area.radiusX}
            ry={area.radiusY}
            fill={`url(#${gradientId})`}
          />
        ))}
      </G>
    </>
  );
}

/** A round view of the figure that marks `muscleGroup`. It zooms in for the face and the neck. */
export const BodyFigure = memo(function BodyFigure({ size, muscleGroup, isTense = false }) {
  const { colors } = useTheme();
  const area = BODY_AREAS[muscleGroup];
  const { centerY, zoom } = area?.focus ?? FULL_BODY_FOCUS;
  // The drawing is rasterised at its largest zoom and scaled down, so it stays sharp.
  const drawingSize = size * MAX_ZOOM;
  const offsetY = (0.5 - centerY / VIEW_BOX_SIZE) * size * zoom;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(offsetY, FOCUS_TIMING) },
      { scale: withTiming(zoom / MAX_ZOOM, FOCUS_TIMING) },
    ],
  }));
  const getColor = (tint) => blendColors(colors.canvas, colors.calm, tint);

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: getColor(0.11) }}
    >
      <Animated.View style={[{ width: drawingSize, height: drawingSize }, animatedStyle]}>
        <Svg width={drawingSize} height={drawingSize} viewBox={VIEW_BOX}>
          <Path d={BODY_PATH} fill={getColor(area ? 0.26 : 0.38)} />
          {area && <AreaHighlight area={area} opacity={isTense ? 1 : 0.7} />}
          <Path d={BODY_PATH} fill="none" stroke={getColor(0.55)} strokeWidth={1.4} />
          <Path
            d={FACE_PATH}
            fill="none"
            stroke={colors.textStrong}
            strokeOpacity={0.75}
            strokeWidth={2.2}
            strokeLinecap="round"
          />
        </Svg>
      </Animated.View>
    </View>
  );
});
