import { getDurationMinutes, getPeakSuds } from "../../domain/exposures/exposureMetrics";
import { hasBothRatings } from "../../domain/urges/ratings";
import { omitFrozenRecords } from "../../store/grace";
import { selectRecord } from "../../store/records";
import { groupBy } from "../../utils/collections";
import { html } from "./html";
import { createExcerpt, PAGE_WIDTH, takeFittingItems } from "./layout";
import {
  formatMean,
  formatOptionalNumber,
  formatRecordDate,
  listPeriodRecords,
  renderEmptySection,
  renderMetrics,
  renderOverflow,
  renderSection,
  renderTable,
} from "./parts";

const DATE_WIDTH = 116;
const RATING_WIDTH = 50;
const STEP_WIDTH = PAGE_WIDTH - DATE_WIDTH - 4 * RATING_WIDTH;
// Without free text, the table takes the height of the excerpts in the other sections.
const MAX_EXPOSURE_TABLE_HEIGHT = { withFreeText: 100, withoutFreeText: 240 };
const MAX_THOUGHT_LIST_HEIGHT = 100;
const MAX_EXCERPT_LENGTH = 80;
const MAX_DISTORTION_COUNT = 3;

// A ladder step can name an obsession, so its wording counts as free text.
function describeStep({ state, hasFreeText, t }, exposure) {
  const step = selectRecord(state, "ladderItems", exposure.ladderItemId);
  if (!step) return t("common:noValue");
  if (hasFreeText) return createExcerpt(step.text, MAX_EXCERPT_LENGTH);
  return t("report:pdf.exposures.unnamedStep", { suds: step.anticipatedSuds });
}

function listExposureColumns(report) {
  const createNumberColumn = (name, getValue) => ({
    label: report.t(`report:pdf.exposures.${name}`),
    width: RATING_WIDTH,
    getCell: (exposure) => formatOptionalNumber(report, getValue(exposure)),
  });
  return [
    {
      label: report.t("report:pdf.date"),
      width: DATE_WIDTH,
      align: "left",
      getCell: (exposure) => formatRecordDate(report, "exposures", exposure),
    },
    {
      label: report.t("report:pdf.exposures.step"),
      align: "left",
      getCell: (exposure) => describeStep(report, exposure),
    },
    createNumberColumn("minutes", (exposure) => exposure.endAt && getDurationMinutes(exposure)),
    createNumberColumn("before", (exposure) => exposure.sudsBefore),
    createNumberColumn("peak", getPeakSuds),
    createNumberColumn("after", (exposure) => exposure.sudsAfter),
  ];
}

export function renderExposureSection(report) {
  const { state, t, formatNumber } = report;
  const title = t("report:sections.exposures");
  const exposures = listPeriodRecords(report, "exposures").reverse();
  if (exposures.length === 0) return renderEmptySection(report, title);

  const ratedExposures = omitFrozenRecords(state, "exposures", exposures).filter(
    (exposure) => exposure.sudsAfter !== null,
  );
  const formatRating = (getValue) => formatMean(report, ratedExposures.map(getValue), formatNumber);
  const detail = t("report:pdf.exposures.summary", {
    count: exposures.length,
    before: formatRating((exposure) => exposure.sudsBefore),
    peak: formatRating(getPeakSuds),
    after: formatRating((exposure) => exposure.sudsAfter),
  });
  const shownExposures = takeFittingItems(exposures, {
    getText: (exposure) => describeStep(report, exposure),
    columnWidth: STEP_WIDTH,
    maxHeight: MAX_EXPOSURE_TABLE_HEIGHT[report.hasFreeText ? "withFreeText" : "withoutFreeText"],
  });
  return renderSection({ title, detail }, [
    renderTable(listExposureColumns(report), shownExposures),
    renderOverflow(report, exposures.length - shownExposures.length),
  ]);
}

function describeDistortions({ t, formatNumber }, records) {
  const patterns = [...groupBy(records, (record) => record.distortion)]
    .sort(([, first], [, second]) => second.length - first.length)
    .slice(0, MAX_DISTORTION_COUNT)
    .map(([id, { length }]) => `${t(`thoughts:distortions.${id}.name`)} (${formatNumber(length)})`);
  return t("report:pdf.thoughts.patterns", { patterns: patterns.join(", ") });
}

function renderThoughtExcerpts(report, records) {
  const describeRecord = (record) =>
    report.t("report:pdf.thoughts.excerpt", {
      date: formatRecordDate(report, "thoughtRecords", record),
      thought: createExcerpt(record.thought, MAX_EXCERPT_LENGTH),
      reframe: createExcerpt(record.reframe, MAX_EXCERPT_LENGTH),
    });
  const shownRecords = takeFittingItems([...records].reverse(), {
    getText: describeRecord,
    columnWidth: PAGE_WIDTH,
    maxHeight: MAX_THOUGHT_LIST_HEIGHT,
  });
  return [
    shownRecords.map((record) => html`<p class="excerpt">${describeRecord(record)}</p>`),
    renderOverflow(report, records.length - shownRecords.length),
  ];
}

export function renderThoughtSection(report) {
  const { state, t, formatNumber, hasFreeText } = report;
  const title = t("report:sections.thoughts");
  const records = listPeriodRecords(report, "thoughtRecords");
  if (records.length === 0) return renderEmptySection(report, title);

  const unfrozenRecords = omitFrozenRecords(state, "thoughtRecords", records);
  const formatRating = (field) =>
    formatMean(
      report,
      unfrozenRecords.map((record) => record[field]),
      formatNumber,
    );
  const detail = t("report:pdf.thoughts.summary", {
    count: records.length,
    before: formatRating("emotionBefore"),
    after: formatRating("emotionAfter"),
  });
  return renderSection({ title, detail }, [
    html`<p>${describeDistortions(report, records)}</p>`,
    hasFreeText && renderThoughtExcerpts(report, records),
  ]);
}

export function renderUrgeSection(report) {
  const { state, t, formatNumber } = report;
  const title = t("report:sections.urges");
  const sessions = listPeriodRecords(report, "urgeSessions");
  if (sessions.length === 0) return renderEmptySection(report, title);

  // Both means come from the same sessions, so their difference is a real change.
  const ratedSessions = omitFrozenRecords(state, "urgeSessions", sessions).filter(hasBothRatings);
  const metrics = ["urgeStart", "urgeEnd"].map((field) => ({
    label: t(`report:pdf.urges.${field}`),
    value: formatMean(
      report,
      ratedSessions.map((session) => session[field]),
    ),
  }));
  const ratedCount = {
    label: t("report:pdf.urges.rated"),
    value: formatNumber(ratedSessions.length),
  };
  return renderSection(
    { title, detail: t("report:counts.sessions", { count: sessions.length }) },
    renderMetrics([...metrics, ratedCount]),
  );
}
