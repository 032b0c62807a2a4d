import { scaleSqrt } from "d3-scale";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Path } from "react-native-svg";
import { useFormatters } from "../../context/FormattersContext";
import { useTheme } from "../../context/ThemeContext";
import { groupBy } from "../../utils/collections";
import { ChartFrame } from "../charts/ChartFrame";
import { createDotsPath } from "../charts/LineChart";
import { Icon } from "../ui/Icon";
import { Typography } from "../ui/Typography";
import { createSeriesTicks, getSeriesName, getTickDomain } from "./seriesPresentation";

const HEIGHT = 200;
const DOMAIN_PADDING = 0.06;
const DOT_DIAMETER_RANGE = [7, 22];
// With dot area proportional to the day count, this count has the largest diameter.
const LARGEST_DOT_DAY_COUNT = 10;

/** Returns `[diameter, pairs]` entries. Identical pairs merge into one larger dot. */
function groupPairsByDiameter(pairs) {
  const duplicateGroups = [...groupBy(pairs, String).values()];
  const maximumCount = Math.max(
    LARGEST_DOT_DAY_COUNT,
    ...duplicateGroups.map((group) => group.length),
  );
  const getDiameter = scaleSqrt([1, maximumCount], DOT_DIAMETER_RANGE);
  return [...groupBy(duplicateGroups, (group) => Math.round(getDiameter(group.length)))].map(
    ([diameter, groups]) => [diameter, groups.map((group) => group[0])],
  );
}

function AxisTitle({ icon, className = "", children }) {
  return (
    <View className={`flex-row items-center gap-1 ${className}`}>
      <Icon icon={icon} size={13} tone="textSubtle" />
      <Typography variant="tab" className="shrink">
        {children}
      </Typography>
    </View>
  );
}

/** The paired days and their trend line, which is dashed when it could be chance. */
export function ScatterPlot({ correlation: { x, y, pairs, trendLine, status, lagDays } }) {
  const { t } = useTranslation("insights");
  const { colors } = useTheme();
  const formatters = { ...useFormatters(), t };
  const xTicks = createSeriesTicks(x, formatters);
  const yTicks = createSeriesTicks(y, formatters);
  const yName = getSeriesName(y, t);
  const isSignificant = status === "significant";

  function renderMarks({ xScale, yScale }) {
    const getPosition = (pair) => [xScale(pair[0]), yScale(pair[1])];
    return (
      <>
        {groupPairsByDiameter(pairs).map(([diameter, dotPairs]) => (
          <Path
            key={diameter}
            d={createDotsPath(dotPairs.map(getPosition))}
            stroke={colors.therapy}
            strokeOpacity={0.7}
            strokeWidth={diameter}
            strokeLinecap="round"
          />
        ))}
        <Path
          d={`M${trendLine.map(getPosition).join("L")}`}
          stroke={isSignificant ? colors.textStrong : colors.textSubtle}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray={isSignificant ? undefined : [3, 6]}
        />
      </>
    );
  }

  return (
    <View className="gap-1">
      <AxisTitle icon={ArrowUp}>
        {lagDays === 0 ? yName : t("correlation.nextDayAxis", { name: yName })}
      </AxisTitle>
      <ChartFrame
        height={HEIGHT}
        xDomain={getTickDomain(xTicks, DOMAIN_PADDING)}
        yDomain={getTickDomain(yTicks, DOMAIN_PADDING)}
        xTicks={xTicks}
        yTicks={yTicks}
      >
        {renderMarks}
      </ChartFrame>
      <AxisTitle icon={ArrowRight} className="justify-end">
        {getSeriesName(x, t)}
      </AxisTitle>
    </View>
  );
}
