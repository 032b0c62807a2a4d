import { useTranslation } from "react-i18next";
import { Circle, G, Line } from "react-native-svg";
import { useFormatters } from "../../context/FormattersContext";
import { useSelector } from "../../context/RuntimeContext";
import { useTheme } from "../../context/ThemeContext";
import { getLocalDate } from "../../utils/times";
import { ChartFrame } from "../charts/ChartFrame";
import { ChartLegend } from "../charts/ChartLegend";
import { createTicks } from "../charts/ticks";
import { Card } from "../ui/Card";

const RATING_TICKS = [0, 5, 10];

/** One line per session, from its start rating to its end rating. Props: summarizeRatings. */
export function UrgeChangeChart({ ratedSessions, meanStart, meanEnd }) {
  const { t } = useTranslation("urges");
  const { colors } = useTheme();
  const { formatDate, formatNumber } = useFormatters();
  const dayStartTime = useSelector((state) => state.settings.dayStartTime);
  const timeZone = useSelector((state) => state.timeZone);
  const lastIndex = ratedSessions.length - 1;
  const formatSessionDate = (index) =>
    formatDate(
      getLocalDate(Date.parse(ratedSessions[index].at), { timeZone, dayStartTime }),
      "short",
    );

  return (
    <Card title={t("chart.title")}>
      <ChartFrame
        height={170}
        xDomain={[-0.75, lastIndex + 0.75]}
        yDomain={[0, 10]}
        xTicks={createTicks([...new Set([0, lastIndex])], formatSessionDate)}
        yTicks={createTicks(RATING_TICKS, formatNumber)}
        summary={t("chart.summary", {
          count: ratedSessions.length,
          start: formatNumber(meanStart, 1),
          end: formatNumber(meanEnd, 1),
        })}
      >
        {({ xScale, yScale }) =>
          ratedSessions.map(({ id, urgeStart, urgeEnd }, index) => {
            const [x, startY, endY] = [xScale(index), yScale(urgeStart), yScale(urgeEnd)];
            return (
              <G key={id} stroke={colors.calm}>
                <Line x1={x} x2={x} y1={startY} y2={endY} strokeWidth={8} strokeOpacity={0.22} />
                <Circle cx={x} cy={startY} r={5.5} strokeWidth={1.5} fill={colors.card} />
                <Circle cx={x} cy={endY} r={4} fill={colors.calm} />
              </G>
            );
          })
        }
      </ChartFrame>
      <ChartLegend
        items={[
          { label: t("chart.start"), tone: "calm", isOutlined: true },
          { label: t("chart.end"), tone: "calm" },
        ]}
      />
    </Card>
  );
}
