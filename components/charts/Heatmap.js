import { useRef } from "react";
import { ScrollView, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useFormatters } from "../../context/FormattersContext";
import { useSelector } from "../../context/RuntimeContext";
import { useTheme } from "../../context/ThemeContext";
import { groupBy } from "../../utils/collections";
import { getWeekday, listWeekdays } from "../../utils/dates";
import { Typography } from "../ui/Typography";
import { AxisLabel } from "./ChartFrame";
import { ChartLegend } from "./ChartLegend";

const CELL_PITCH = 17;
const LABEL_HEIGHT = 18;
const HEIGHT = LABEL_HEIGHT + 7 * CELL_PITCH;
const WEEKDAY_LABEL_WIDTH = 16;
const MONTH_LABEL_WIDTH = 30;
const CELL_OUTLINE = "h7a3 3 0 0 1 3 3v7a3 3 0 0 1-3 3h-7a3 3 0 0 1-3-3v-7a3 3 0 0 1 3-3z";
const EMPTY_LEVEL = { tone: "heatmapEmpty" };

function layOutCells(days, firstWeekday) {
  const firstRow = (getWeekday(days[0].date) - firstWeekday + 7) % 7;
  return days.map((day, index) => ({
    ...day,
    x: Math.floor((firstRow + index) / 7) * CELL_PITCH,
    y: LABEL_HEIGHT + ((firstRow + index) % 7) * CELL_PITCH,
  }));
}

/**
 * One column per week, opened on the newest. `days` is `[{ date, level }]`, consecutive and oldest
 * first. `levels` maps each level to `{ label, tone, isOutlined? }`; any other level is empty.
 */
export function Heatmap({ days, levels, summary }) {
  const { colors } = useTheme();
  const { formatDate, formatWeekday } = useFormatters();
  const firstWeekday = useSelector((state) => state.deviceLocale.firstWeekday);
  const scrollRef = useRef(null);
  const cells = layOutCells(days, firstWeekday);
  const width = cells.at(-1).x + CELL_PITCH;

  return (
    <View className="gap-3">
      <View className="flex-row">
        <Svg aria-hidden width={WEEKDAY_LABEL_WIDTH} height={HEIGHT} style={{ flexShrink: 0 }}>
          {listWeekdays(firstWeekday).map((weekday, row) => (
            <AxisLabel key={weekday} x={0} y={LABEL_HEIGHT + row * CELL_PITCH + 11}>
              {formatWeekday(weekday, "weekdayNarrow")}
            </AxisLabel>
          ))}
        </Svg>
        <ScrollView
          ref={scrollRef}
          horizontal
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={() => scrollRef.current.scrollToEnd({ animated: false })}
        >
          <Svg aria-hidden width={width} height={HEIGHT}>
            {cells
              .filter(({ date }) => date.endsWith("-01"))
              .map(({ date, x }) => (
                <AxisLabel key={date} x={Math.min(x, width - MONTH_LABEL_WIDTH)} y={11}>
                  {formatDate(date, "monthShort")}
                </AxisLabel>
              ))}
            {/* One path per level draws a year with five native views instead of 365. */}
            {[...groupBy(cells, (cell) => levels[cell.level] ?? EMPTY_LEVEL)].map(
              ([{ tone, isOutlined }, levelCells]) => (
                <Path
                  key={tone}
                  d={levelCells.map(({ x, y }) => `M${x + 4} ${y + 1}${CELL_OUTLINE}`).join("")}
                  fill={isOutlined ? "none" : colors[tone]}
                  stroke={colors[tone]}
                />
              ),
            )}
          </Svg>
        </ScrollView>
      </View>
      <ChartLegend items={Object.values(levels)} />
      <Typography variant="detail">{summary}</Typography>
    </View>
  );
}
