import { View } from "react-native";
import Svg, { Ellipse, G, Path, Text } from "react-native-svg";
import { useTheme } from "../../context/ThemeContext";
import { blendColors } from "../../design/blendColors";
import { getFontFamily } from "../../design/theme";
import { SENSES } from "../../domain/grounding/senses";
import { createPebblePath } from "../calming/shapes";
import { Icon } from "../ui/Icon";
import { SENSE_ICONS } from "./senseIcons";

const VIEW_BOX_SIZE = 200;
const PEBBLE_RADIUS = 50;
const ICON_SIZE = 15;
// One stone per sense, bottom first, in view box units.
const STONES = [
  { x: 100, y: 169, width: 178, height: 50, degrees: 1 },
  { x: 96, y: 125, width: 146, height: 45, degrees: -3 },
  { x: 104, y: 86, width: 116, height: 40, degrees: 3 },
  { x: 98, y: 51, width: 88, height: 36, degrees: -4 },
  { x: 102, y: 20, width: 62, height: 32, degrees: 5 },
];

function getStoneTransform({ x, y, width, height, degrees }) {
  const diameter = 2 * PEBBLE_RADIUS;
  return `translate(${x} ${y}) rotate(${degrees}) scale(${width / diameter} ${height / diameter})`;
}

/** Five stacked stones, each with the item count and the icon of one sense. */
export function SenseCairn({ size }) {
  const { colors } = useTheme();
  const scale = size / VIEW_BOX_SIZE;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <Ellipse cx={100} cy={190} rx={98} ry={8} fill={colors.calm} opacity={0.08} />
        {STONES.map((stone, index) => (
          <G key={stone.y}>
            <Path
              d={createPebblePath(PEBBLE_RADIUS, index * 2.3)}
              transform={getStoneTransform(stone)}
              fill={blendColors(colors.canvas, colors.calm, 0.2 + index * 0.06)}
            />
            <Text
              x={stone.x - 5}
              y={stone.y + 5}
              textAnchor="end"
              fontFamily={getFontFamily(600)}
              fontSize={14}
              fill={colors.textStrong}
            >
              {SENSES[index].itemCount}
            </Text>
          </G>
        ))}
      </Svg>
      {STONES.map(({ x, y }, index) => (
        <View
          key={y}
          className="absolute"
          style={{ left: x * scale, top: (y - ICON_SIZE / 2) * scale }}
        >
          <Icon icon={SENSE_ICONS[SENSES[index].id]} size={ICON_SIZE * scale} />
        </View>
      ))}
    </View>
  );
}
