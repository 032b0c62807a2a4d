import { memo } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { useTheme } from "../../context/ThemeContext";
import { blendColors } from "../../design/blendColors";
import { createWavePath } from "../calming/shapes";

export const SOUND_TONES = { ocean: "calm", forest: "progress", binaural: "therapy" };

const WIDTH = 350;
const HEIGHT = 76;

function OceanDrawing({ getColor }) {
  return (
    <>
      <Circle cx={256} cy={27} r={24} fill={getColor(0.17)} />
      <Circle cx={256} cy={27} r={14} fill={getColor(0.8)} />
      {[0, 1, 2, 3].map((index) => {
        const crestPath = createWavePath({
          width: WIDTH,
          wavelength: 150 + index * 36,
          amplitude: 4 + index * 1.5,
          centerY: 36 + index * 10,
          phase: index * 2.1,
        });
        return (
          <Path key={index} d={`${crestPath}V${HEIGHT}H0Z`} fill={getColor(0.22 + index * 0.11)} />
        );
      })}
    </>
  );
}

function createTreePath(x, baseY, height) {
  const tierPaths = [0, 1, 2].map((tierIndex) => {
    const topY = baseY - height + tierIndex * height * 0.24;
    const halfWidth = height * (0.16 + tierIndex * 0.06);
    return `M${x} ${topY}l${halfWidth} ${height * 0.5}h${-2 * halfWidth}Z`;
  });
  return tierPaths.join("");
}

function createTreeRowPath(rowIndex) {
  const spacing = 17 + rowIndex * 12;
  const baseY = 58 + rowIndex * 9;
  const treePaths = Array.from({ length: Math.ceil(WIDTH / spacing) + 1 }, (_, index) => {
    const variation = Math.sin(index * 2.4 + rowIndex * 5) + Math.sin(index * 0.7 + rowIndex);
    return createTreePath(
      index * spacing + variation * 3,
      baseY,
      26 + rowIndex * 7 + variation * 5,
    );
  });
  return `${treePaths.join("")}M0 ${baseY - 2}H${WIDTH}V${HEIGHT}H0Z`;
}

function ForestDrawing({ getColor }) {
  return (
    <>
      <Path
        d="M84 16q4-4 7 0q3-4 7 0M106 10q3-3 5 0q2-3 5 0"
        fill="none"
        stroke={getColor(0.8)}
        strokeWidth={1.2}
        strokeLinecap="round"
      />
      {[0, 1, 2].map((index) => (
        <Path key={index} d={createTreeRowPath(index)} fill={getColor(0.22 + index * 0.16)} />
      ))}
    </>
  );
}

function BinauralDrawing({ getColor }) {
  const createTonePath = (wavelength, amplitude) =>
    createWavePath({
      width: WIDTH,
      wavelength,
      amplitude,
      centerY: HEIGHT / 2,
      phase: 0,
      harmonicLevel: 0,
    });
  return [0.3, 0.55, 0.78, 1].map((level) => (
    <G key={level} fill="none" strokeWidth={2 * level}>
      <Path d={createTonePath(100, 25 * level)} stroke={getColor(0.2 + 0.25 * level)} />
      <Path d={createTonePath(140, 25 * level)} stroke={getColor(0.2 + 0.6 * level)} />
    </G>
  ));
}

const DRAWINGS = { ocean: OceanDrawing, forest: ForestDrawing, binaural: BinauralDrawing };

export const SoundArtwork = memo(function SoundArtwork({ soundId }) {
  const { colors } = useTheme();
  const Drawing = DRAWINGS[soundId];
  const getColor = (tint) => blendColors(colors.card, colors[SOUND_TONES[soundId]], tint);
  return (
    <Svg
      aria-hidden
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width={WIDTH} height={HEIGHT} fill={getColor(0.1)} />
      <Drawing getColor={getColor} />
    </Svg>
  );
});
