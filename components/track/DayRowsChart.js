import { scaleLinear } from "d3-scale";
import { G, Line } from "react-native-svg";
import { useFormatters } from "../../context/FormattersContext";
import { useTheme } from "../../context/ThemeContext";
import { fromMinuteOfDay } from "../../utils/times";
import { AxisLabel, ChartFrame } from "../charts/ChartFrame";

const ROW_HEIGHT = 20;
const AXIS_HEIGHT = 34;
const WEEKDAY_LABEL_WIDTH = 44;
// Leaves room for the second half of the last time label.
const RIGHT_PADDING = 20;
const MAX_TICK_COUNT = 4;

/** Returns the whole-hour `domain` that encloses `minutes`, and its `tickMinutes`. */
function createClockAxis(minutes) {
  const firstHour = Math.floor(Math.min(...minutes) / 60);
  const hourCount = Math.max(Math.ceil(Math.max(...minutes) / 60) - firstHour, 1);
  const stepHours = Math.floor(hourCount / MAX_TICK_COUNT) + 1;
  return {
    domain: [firstHour * 60, (firstHour + hourCount) * 60],
    tickMinutes: Array.from(
      { length: Math.floor(hourCount / stepHours) + 1 },
      (_, index) => (firstHour + index * stepHours) * 60,
    ),
  };
}

/**
 * One row for each of `days` (`{ date }`) over a clock axis that covers the non-empty `minutes`.
 * Minutes count from 00:00 on a row's date, and can exceed one day.
 * `renderDay(day, { getX, y })` returns a row's SVG elements.
 */
export function DayRowsChart({ days, minutes, summary, renderDay }) {
  const { colors } = useTheme();
  const { formatDate, formatTime } = useFormatters();
  const { domain, tickMinutes } = createClockAxis(minutes);

  function renderRows({ xScale, yScale }) {
    const getX = scaleLinear(domain, [WEEKDAY_LABEL_WIDTH, xScale(1) - RIGHT_PADDING]);
    const bottom = yScale(days.length);
    return (
      <>
        {tickMinutes.map((minute) => (
          <G key={minute} transform={`translate(${getX(minute)} 0)`}>
            <Line y1={yScale(0)} y2={bottom} stroke={colors.divider} />
            <AxisLabel y={bottom + 18} textAnchor="middle">
              {formatTime(fromMinuteOfDay(minute))}
            </AxisLabel>
          </G>
        ))}
        {days.map((day, index) => (
          <G key={day.date}>
            <AxisLabel y={yScale(index + 0.5) + 4}>
              {formatDate(day.date, "weekdayShort")}
            </AxisLabel>
            {renderDay(day, { getX, y: yScale(index + 0.5) })}
          </G>
        ))}
      </>
    );
  }

  return (
    <ChartFrame
      xDomain={[0, 1]}
      yDomain={[days.length, 0]}
      xTicks={[]}
      yTicks={[]}
      height={days.length * ROW_HEIGHT + AXIS_HEIGHT}
      summary={summary}
    >
      {renderRows}
    </ChartFrame>
  );
}
