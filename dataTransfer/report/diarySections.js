import { max } from "simple-statistics";
import { isFrozen } from "../../domain/grace/freezes";
import { getWakingDate, listMealGaps } from "../../domain/meals/mealGaps";
import { BASELINE_DAY_COUNT, listPacingDays } from "../../domain/pacing/baseline";
import { computeSleepMetricsInZone } from "../../domain/sleep/sleepMetrics";
import { omitFrozenRecords } from "../../store/grace";
import { selectRecords } from "../../store/records";
import { addDays } from "../../utils/dates";
import {
  formatMean,
  listPeriodRecords,
  renderEmptySection,
  renderMetrics,
  renderSection,
} from "./parts";

/** Returns `(field, format?) => metric` for the mean of a field of `records`. */
function createMeanMetricFactory(report, { sectionName, records }) {
  return (field, format) => ({
    label: report.t(`report:pdf.${sectionName}.${field}`),
    value: formatMean(
      report,
      records.map((record) => record[field]),
      format,
    ),
  });
}

export function renderSleepSection(report) {
  const { state, t, formatDuration, formatPercent } = report;
  const title = t("report:sections.sleep");
  const entries = listPeriodRecords(report, "sleepEntries");
  if (entries.length === 0) return renderEmptySection(report, title);

  const nights = omitFrozenRecords(state, "sleepEntries", entries).map((entry) => ({
    ...entry,
    ...computeSleepMetricsInZone(entry, state.timeZone),
  }));
  const createMetric = createMeanMetricFactory(report, { sectionName: "sleep", records: nights });
  return renderSection(
    { title, detail: t("report:pdf.sleep.summary", { count: nights.length }) },
    renderMetrics([
      createMetric("totalSleepMin", formatDuration),
      createMetric("timeInBedMin", formatDuration),
      createMetric("efficiencyPercent", (percent) => formatPercent(percent, 1)),
      createMetric("latencyMin", formatDuration),
      createMetric("wasoMin", formatDuration),
      createMetric("awakenings"),
      createMetric("quality"),
    ]),
  );
}

export function renderMealSection(report) {
  const { state, t, formatNumber, formatDuration } = report;
  const title = t("report:sections.meals");
  const entries = listPeriodRecords(report, "mealEntries");
  if (entries.length === 0) return renderEmptySection(report, title);

  const dayCount = new Set(entries.map(({ at }) => getWakingDate(at, state.timeZone))).size;
  const gapLengths = listMealGaps(entries, state.timeZone).map((gap) => gap.gapMinutes);
  // With one entry a day there is no interval to measure, which is not the same as no gap.
  const hasIntervals = entries.length > dayCount;
  return renderSection(
    { title, detail: t("report:counts.entries", { count: entries.length }) },
    renderMetrics([
      { label: t("report:pdf.meals.days"), value: formatNumber(dayCount) },
      {
        label: t("report:pdf.meals.gaps"),
        value: hasIntervals ? formatNumber(gapLengths.length) : t("common:noValue"),
      },
      {
        label: t("report:pdf.meals.longestGap"),
        value: gapLengths.length > 0 ? formatDuration(max(gapLengths)) : t("common:noValue"),
      },
    ]),
  );
}

function listUnfrozenPacingDays(report, entries) {
  const freezes = selectRecords(report.state, "graceFreezes");
  const startDate = addDays(report.startDate, -BASELINE_DAY_COUNT);
  return listPacingDays({
    entries: listPeriodRecords({ ...report, startDate }, "pacingEntries"),
    freezes,
    dates: [...new Set(entries.map(({ date }) => date))].filter((date) => !isFrozen(freezes, date)),
  });
}

export function renderPacingSection(report) {
  const { state, t, formatNumber, formatDuration } = report;
  const title = t("report:sections.pacing");
  const entries = listPeriodRecords(report, "pacingEntries");
  if (entries.length === 0) return renderEmptySection(report, title);

  const days = listUnfrozenPacingDays(report, entries);
  const hasBaseline = days.some((day) => day.baselineMinutes !== null);
  const boomCount = days.filter((day) => day.isBoom).length;
  const createDayMetric = createMeanMetricFactory(report, { sectionName: "pacing", records: days });
  const createEntryMetric = createMeanMetricFactory(report, {
    sectionName: "pacing",
    records: omitFrozenRecords(state, "pacingEntries", entries),
  });
  return renderSection(
    { title, detail: t("report:pdf.pacing.summary", { count: days.length }) },
    renderMetrics([
      createDayMetric("minutes", formatDuration),
      {
        label: t("report:pdf.pacing.booms"),
        value: hasBaseline ? formatNumber(boomCount) : t("common:noValue"),
      },
      createEntryMetric("effort"),
      createEntryMetric("fatigueAfter"),
      createEntryMetric("pain"),
    ]),
  );
}
