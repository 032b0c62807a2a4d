import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { computeSleepMetrics } from "../../domain/sleep/sleepMetrics";
import { computeSleepAverages, listCountedEntries } from "../../domain/sleep/sleepWindow";
import { toDayNumber } from "../../utils/dates";
import { LineChart } from "../charts/LineChart";
import { createDateAxis, createTicks } from "../charts/ticks";
import { Card } from "../ui/Card";

const MINIMUM_ENTRY_COUNT = 2;
const AXIS_STEP_PERCENT = 20;

function toPoint({ date, entry, isFrozen }) {
  const y = entry && !isFrozen ? computeSleepMetrics(entry).efficiencyPercent : null;
  return { x: toDayNumber(date), y };
}

export function EfficiencyTrendCard({ nights }) {
  const { t } = useTranslation("sleep");
  const { formatDate, formatPercent } = useFormatters();
  const entries = listCountedEntries(nights);
  if (entries.length < MINIMUM_ENTRY_COUNT) return null;

  const points = nights.filter(({ date }) => date >= entries[0].nightOf).map(toPoint);
  const lowestPercent = Math.min(100 - AXIS_STEP_PERCENT, ...points.map(({ y }) => y ?? 100));
  const axisStart = Math.floor(lowestPercent / AXIS_STEP_PERCENT) * AXIS_STEP_PERCENT;
  return (
    <Card title={t("efficiency")}>
      <LineChart
        {...createDateAxis(entries[0].nightOf, nights.at(-1).date, formatDate)}
        height={112}
        yDomain={[axisStart, 100]}
        yTicks={createTicks([axisStart, (axisStart + 100) / 2, 100], formatPercent)}
        series={[{ points, tone: "therapy", hasArea: true }]}
        summary={t("trendSummary", {
          percent: formatPercent(computeSleepAverages(entries).efficiencyPercent),
          entryCount: entries.length,
        })}
      />
    </Card>
  );
}
