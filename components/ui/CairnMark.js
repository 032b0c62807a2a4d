import Svg, { Rect } from "react-native-svg";
import { CAIRN_STONES, CAIRN_VIEW_BOX_SIZE, getStoneTransform } from "../../design/cairnMark";
import { PALETTES } from "../../design/theme";

/** The three stones. `getStoneStyle(index)` returns the `fill` and `opacity` of each, bottom first. */
export function CairnMark({ size, getStoneStyle }) {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${CAIRN_VIEW_BOX_SIZE} ${CAIRN_VIEW_BOX_SIZE}`}
    >
      {CAIRN_STONES.map((stone, index) => (
        <Rect
          key={stone.tier}
          x={stone.x}
          y={stone.y}
          width={stone.width}
          height={stone.height}
          rx={stone.radius}
          transform={getStoneTransform(stone)}
          fill={PALETTES.dark[stone.tier]}
          {...getStoneStyle?.(index)}
        />
      ))}
    </Svg>
  );
}
