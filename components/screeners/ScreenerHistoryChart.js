import { useTranslation } from "react-i18next";
import { G, Rect } from "react-native-svg";
import { useFormatters } from "../../context/FormattersContext";
import { useSelector } from "../../context/RuntimeContext";
import { useTheme } from "../../context/ThemeContext";
import { listBandRanges } from "../../domain/screeners/interpretation";
import { RETAKE_INTERVAL_DAYS, SCREENERS } from "../../domain/screeners/scoring";
import { useSetting } from "../../hooks/useSetting";
import { sortByField } from "../../utils/collections";
import { addDays, toDayNumber } from "../../utils/dates";
import { getLocalDate } from "../../utils/times";
import { AxisLabel } from "../charts/ChartFrame";
import { LineChart } from "../charts/LineChart";
import { createDateAxis, createTicks } from "../charts/ticks";

const CHART_HEIGHT = 180;
const BAND_OPACITY_STEP = 0.035;
const MAX_DOT_COUNT = 26;
const LABEL_INSET = 6;

/** Returns the `x` and `textAnchor` of a band's label: the third of the chart with the fewest `xs`. */
function getLabelPosition(xs, [left, right]) {
  const positions = [
    { x: right - LABEL_INSET, textAnchor: "end" },
    { x: left + LABEL_INSET, textAnchor: "start" },
    { x: (left + right) / 2, textAnchor: "middle" },
  ].map((position) => {
    const reach = (right - left) / (position.textAnchor === "middle" ? 6 : 3);
    return { position, pointCount: xs.filter((x) => Math.abs(x - position.x) <= reach).length };
  });
  return sortByField(positions, "pointCount")[0].position;
}

function BandBackground({ type, points, xScale, yScale }) {
  const { t } = useTranslation("screeners");
  const { colors } = useTheme();
  const [left, right] = xScale.range();
  return listBandRanges(type).map(({ band, minimumTotal, maximumTotal }, index) => {
    const top = yScale(Math.min(maximumTotal + 1, SCREENERS[type].maximumTotal));
    const pointXs = points
      .filter(({ y }) => y >= minimumTotal && y <= maximumTotal + 1)
      .map(({ x }) => xScale(x));
    return (
      <G key={band}>
        <Rect
          x={left}
          y={top}
          width={right - left}
          height={yScale(minimumTotal) - top}
          fill={colors.therapy}
          opacity={(index + 1) * BAND_OPACITY_STEP}
        />
        <AxisLabel
          {...getLabelPosition(pointXs, xScale.range())}
          y={top + 14}
          fill={colors.textBody}
        >
          {t(`bands.${band}`)}
        </AxisLabel>
      </G>
    );
  });
}

/** The totals of `results` (one `type`, oldest first) over the bands. Empty when scores are hidden. */
export function ScreenerHistoryChart({ type, results }) {
  const { t } = useTranslation("screeners");
  const { formatDate, formatNumber } = useFormatters();
  const timeZone = useSelector((state) => state.timeZone);
  const dayStartTime = useSetting("dayStartTime");
  const areScoresHidden = useSetting("areScoresHidden");
  if (areScoresHidden || results.length === 0) return null;

  const { bands, maximumTotal } = SCREENERS[type];
  const dates = results.map(({ at }) => getLocalDate(Date.parse(at), { timeZone, dayStartTime }));
  const endDate =
    dates[0] === dates.at(-1) ? addDays(dates[0], RETAKE_INTERVAL_DAYS) : dates.at(-1);
  const points = results.map(({ total }, index) => ({ x: toDayNumber(dates[index]), y: total }));

  return (
    <LineChart
      {...createDateAxis(dates[0], endDate, formatDate)}
      height={CHART_HEIGHT}
      yDomain={[0, maximumTotal]}
      yTicks={createTicks([...bands.map((band) => band.minimumTotal), maximumTotal], formatNumber)}
      series={[{ points, tone: "therapy", hasDots: points.length <= MAX_DOT_COUNT }]}
      renderBackground={(scales) => <BandBackground type={type} points={points} {...scales} />}
      summary={t(results.length === 1 ? "chart.singleSummary" : "chart.summary", {
        firstTotal: results[0].total,
        firstDate: formatDate(dates[0]),
        lastTotal: results.at(-1).total,
        lastDate: formatDate(dates.at(-1)),
      })}
    />
  );
}
