import { scaleLinear } from "d3-scale";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import Svg, { G, Line, Text } from "react-native-svg";
import { useTheme } from "../../context/ThemeContext";
import { PAGE_INSET, TEXT_STYLES } from "../../design/theme";
import { Typography } from "../ui/Typography";

const MARGIN = { top: 10, right: 8, bottom: 24 };
const LABEL_CHARACTER_WIDTH = 7.75;
const LABEL_GAP = 8;
// The horizontal space around a chart inside a Card. It gives the width before the first layout.
const CARD_INSET = 2 * (PAGE_INSET + 17);

export function AxisLabel({ children, ...textProps }) {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = TEXT_STYLES.tab;
  return (
    <Text fill={colors.textSubtle} fontFamily={fontFamily} fontSize={fontSize} {...textProps}>
      {children}
    </Text>
  );
}

function getTextAnchor(value, [minimum, maximum]) {
  if (value === minimum) return "start";
  return value === maximum ? "end" : "middle";
}

/**
 * Labelled axes and a one-sentence `summary`, which is shown below and read by screen readers.
 * Domains are `[minimum, maximum]` and ticks `[{ value, label }]`.
 * `children` is `({ xScale, yScale }) => SVG elements`.
 */
export function ChartFrame({ xDomain, yDomain, xTicks, yTicks, height = 140, summary, children }) {
  const { colors } = useTheme();
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(windowWidth - CARD_INSET);
  const longestLabelLength = Math.max(0, ...yTicks.map(({ label }) => label.length));
  const left = longestLabelLength * LABEL_CHARACTER_WIDTH + LABEL_GAP;
  const xScale = scaleLinear(xDomain, [left, width - MARGIN.right]);
  const yScale = scaleLinear(yDomain, [height - MARGIN.bottom, MARGIN.top]);

  // A hidden tab reports a width of 0.
  const handleLayout = ({ nativeEvent }) => setWidth(nativeEvent.layout.width || width);

  return (
    <View className="gap-2" onLayout={handleLayout}>
      <Svg aria-hidden width={width} height={height}>
        {yTicks.map(({ value, label }) => (
          <G key={value}>
            <Line
              x1={left}
              x2={width - MARGIN.right}
              y1={yScale(value)}
              y2={yScale(value)}
              stroke={colors.divider}
            />
            <AxisLabel x={left - LABEL_GAP} y={yScale(value) + 4} textAnchor="end">
              {label}
            </AxisLabel>
          </G>
        ))}
        {xTicks.map(({ value, label }) => (
          <AxisLabel
            key={value}
            x={xScale(value)}
            y={height - 4}
            textAnchor={getTextAnchor(value, xDomain)}
          >
            {label}
          </AxisLabel>
        ))}
        {children({ xScale, yScale })}
      </Svg>
      {summary && <Typography variant="detail">{summary}</Typography>}
    </View>
  );
}
