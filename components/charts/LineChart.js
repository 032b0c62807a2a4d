import { area, line } from "d3-shape";
import { G, Path } from "react-native-svg";
import { useTheme } from "../../context/ThemeContext";
import { ChartFrame } from "./ChartFrame";

const hasValue = (point) => point.y !== null;

/** Returns one path with a dot at each `[x, y]`, to stroke with a round cap. */
export function createDotsPath(positions) {
  return positions.map(([x, y]) => `M${x.toFixed(1)} ${y.toFixed(1)}h0.01`).join("");
}

// A point between two gaps has no line segment, so it always gets a dot. So does the newest.
function selectDotPoints({ points, hasDots }) {
  const lastPoint = points.findLast(hasValue);
  const isIsolated = (index) =>
    [points[index - 1], points[index + 1]].every((other) => !other || !hasValue(other));
  return points.filter(
    (point, index) => hasValue(point) && (hasDots || point === lastPoint || isIsolated(index)),
  );
}

function LineSeries({ series, xScale, yScale }) {
  const { points, tone = "progress", hasArea = false, isDashed = false, opacity = 1 } = series;
  const { colors } = useTheme();
  const getX = (point) => xScale(point.x);
  const getY = (point) => yScale(point.y);
  const strokeProps = { fill: "none", stroke: colors[tone], strokeLinecap: "round" };
  const dotPositions = selectDotPoints(series).map((point) => [getX(point), getY(point)]);
  if (dotPositions.length === 0) return null;
  return (
    <G opacity={opacity}>
      {hasArea && (
        <Path
          d={area(getX, yScale.range()[0], getY).defined(hasValue)(points)}
          fill={colors[tone]}
          opacity={0.12}
        />
      )}
      <Path
        {...strokeProps}
        d={line(getX, getY).defined(hasValue)(points)}
        strokeWidth={2.25}
        strokeLinejoin="round"
        strokeDasharray={isDashed ? [4, 6] : undefined}
      />
      <Path
        {...strokeProps}
        d={createDotsPath(dotPositions)}
        strokeWidth={series.hasDots ? 8 : 6}
      />
    </G>
  );
}

/**
 * `series` is `[{ points: [{ x, y }], tone?, hasArea?, hasDots?, isDashed?, opacity? }]`; a null `y`
 * is a gap. `renderBackground(scales)` draws behind the lines. Other props go to ChartFrame.
 */
export function LineChart({ series, renderBackground, ...frameProps }) {
  return (
    <ChartFrame {...frameProps}>
      {(scales) => (
        <>
          {renderBackground?.(scales)}
          {series.map((oneSeries, index) => (
            <LineSeries key={index} series={oneSeries} {...scales} />
          ))}
        </>
      )}
    </ChartFrame>
  );
}
