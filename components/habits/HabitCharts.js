import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { TIERS } from "../../domain/habits/tiers";
import { mapValues } from "../../utils/collections";
import { toDayNumber } from "../../utils/dates";
import { Heatmap } from "../charts/Heatmap";
import { LineChart } from "../charts/LineChart";
import { createDateAxis, createTicks } from "../charts/ticks";
import { Card } from "../ui/Card";
import { Typography } from "../ui/Typography";
import { DAY_LEVEL_STYLES } from "./dayLevels";

export function HabitHeatmapCard({ dayLevels }) {
  const { t } = useTranslation("habits");
  const levels = mapValues(DAY_LEVEL_STYLES, (style) => ({ ...style, label: t(style.labelKey) }));
  const count = dayLevels.filter(({ level }) => TIERS.includes(level)).length;
  const summary = count === 0 ? t("detail.heatmapEmpty") : t("detail.heatmapSummary", { count });
  return (
    <Card title={t("detail.heatmap")}>
      <Heatmap days={dayLevels} levels={levels} summary={summary} />
    </Card>
  );
}

export function ScoreChartCard({ scores }) {
  const { t } = useTranslation("habits");
  const { formatDate, formatNumber } = useFormatters();
  const knownScores = scores.filter(({ score }) => score !== null);
  if (knownScores.length < 2) {
    return (
      <Card title={t("detail.consistency")}>
        <Typography>{t("detail.chartEmpty")}</Typography>
      </Card>
    );
  }

  const [first, last] = [knownScores[0], knownScores.at(-1)];
  const points = knownScores.map(({ date, score }) => ({ x: toDayNumber(date), y: score }));
  return (
    <Card title={t("detail.consistency")}>
      <LineChart
        {...createDateAxis(first.date, last.date, formatDate)}
        yDomain={[0, 100]}
        yTicks={createTicks([0, 50, 100], formatNumber)}
        series={[{ points, hasArea: true }]}
        summary={t("detail.chartSummary", {
          first: first.score,
          date: formatDate(first.date, "short"),
          last: last.score,
        })}
      />
    </Card>
  );
}
