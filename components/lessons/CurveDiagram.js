import { scaleLinear } from "d3-scale";
import { curveMonotoneX, line } from "d3-shape";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "../../context/ThemeContext";
import { Typography } from "../ui/Typography";

const WIDTH = 320;
const HEIGHT = 150;
const LEFT = 2;
const RIGHT = WIDTH - 2;
const BASELINE = HEIGHT - 1;
const AXES_PATH = `M${LEFT} 0V${BASELINE}H${RIGHT}`;
const LEGEND_PATH = "M2 4H26";
const yScale = scaleLinear([0, 100], [BASELINE, 4]);

function createCurvePath(values) {
  const xScale = scaleLinear([0, values.length - 1], [LEFT, RIGHT]);
  return line((_, index) => xScale(index), yScale).curve(curveMonotoneX)(values);
}

/** A sketch of `curves` with named axes and no scale. The dashes tell the two styles apart. */
export function CurveDiagram({ curves, labels, tone }) {
  const { colors } = useTheme();
  const strokeByStyle = {
    main: { stroke: colors[tone], strokeWidth: 3 },
    secondary: { stroke: colors.textSubtle, strokeWidth: 2, strokeDasharray: [4, 6] },
  };
  const renderStroke = (style, path) => (
    <Path key={style} d={path} fill="none" strokeLinecap="round" {...strokeByStyle[style]} />
  );
  const mainPath = createCurvePath(curves.find(({ style }) => style === "main").values);

  return (
    <View className="gap-1">
      <Typography variant="detail">{labels.yAxis}</Typography>
      <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Path d={`${mainPath}V${BASELINE}H${LEFT}Z`} fill={colors[`${tone}Tint`]} />
          <Path d={AXES_PATH} fill="none" stroke={colors.controlBorder} />
          {curves.map(({ style, values }) => renderStroke(style, createCurvePath(values)))}
        </Svg>
      </View>
      <Typography variant="detail" className="text-right">
        {labels.xAxis}
      </Typography>
      {curves.map(({ id, style }) => (
        <View key={id} className="flex-row items-center gap-2">
          <Svg aria-hidden width={28} height={8}>
            {renderStroke(style, LEGEND_PATH)}
          </Svg>
          <Typography variant="detail" tone="textStrong" className="flex-1">
            {labels.curves[id]}
          </Typography>
        </View>
      ))}
    </View>
  );
}
