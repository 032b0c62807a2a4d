import { isFrozen } from "../../domain/grace/freezes";
import { reportOptionsSchema } from "../../domain/report/schemas";
import { selectRecords } from "../../store/records";
import { selectFormatOptions, selectLanguage } from "../../store/settings";
import { listDates } from "../../utils/dates";
import { createFormatters } from "../../utils/formatters";
import { renderMealSection, renderPacingSection, renderSleepSection } from "./diarySections";
import { renderHabitSection } from "./habitSection";
import { html } from "./html";
import { renderMedicationSection } from "./medicationSection";
import { renderScreenerSection } from "./screenerSection";
import { REPORT_STYLES } from "./styles";
import { renderExposureSection, renderThoughtSection, renderUrgeSection } from "./therapySections";

const SECTION_RENDERERS = {
  screeners: renderScreenerSection,
  habits: renderHabitSection,
  sleep: renderSleepSection,
  exposures: renderExposureSection,
  thoughts: renderThoughtSection,
  urges: renderUrgeSection,
  meals: renderMealSection,
  medications: renderMedicationSection,
  pacing: renderPacingSection,
};

// A page is a list of rows, and the sections of a row are side by side.
const FIRST_PAGE_ROWS = [["screeners"], ["habits"]];
const SECOND_PAGE_ROWS = [
  ["sleep"],
  ["exposures"],
  ["thoughts"],
  ["urges", "meals"],
  ["medications"],
  ["pacing"],
];

function renderRows(report, rows) {
  const selectedRows = rows
    .map((row) => row.filter((name) => report.sections.includes(name)))
    .filter((row) => row.length > 0);
  if (selectedRows.length === 0) {
    return html`<section class="muted">${report.t("report:pdf.noSections")}</section>`;
  }
  return selectedRows.map(
    (row) =>
      html`<div class="spacer"></div>
        <div class="columns">${row.map((name) => SECTION_RENDERERS[name](report))}</div>`,
  );
}

function formatPeriod({ t, formatDate, startDate, endDate }) {
  return t("common:dateRange", { start: formatDate(startDate), end: formatDate(endDate) });
}

function renderIntroduction(report) {
  const { state, t, name, startDate, endDate } = report;
  const freezes = selectRecords(state, "graceFreezes");
  const frozenDates = listDates(startDate, endDate).filter((date) => isFrozen(freezes, date));
  return html`<header>
      <h1>${t("report:pdf.title")}</h1>
      <b class="fixed">${formatPeriod(report)}</b>
    </header>
    ${name && html`<p class="name">${name}</p>`}
    <p class="box">
      ${t("report:pdf.notice")}
      ${frozenDates.length > 0 && t("report:pdf.frozenDays", { count: frozenDates.length })}
    </p>`;
}

function renderContinuationHeader(report) {
  return html`<header class="muted">
    <span>${report.name || report.t("report:pdf.title")}</span>
    <span class="fixed">${formatPeriod(report)}</span>
  </header>`;
}

function renderPage(report, { pageNumber, header, rows }) {
  const { state, t, formatDate } = report;
  return html`<div class="page">
    ${header} ${renderRows(report, rows)}
    <footer>
      <span>${t("report:pdf.footer", { date: formatDate(state.today) })}</span>
      <span class="fixed">${pageNumber} / 2</span>
    </footer>
  </div>`;
}

/**
 * Returns the two-page therapist report as an HTML document. `t` must translate into the language
 * of `state`. The other options are those of reportOptionsSchema; only the dates are required.
 */
export function createReportHtml(state, { t, ...options }) {
  const formatters = createFormatters({ t, ...selectFormatOptions(state) });
  const report = { state, t, ...formatters, ...reportOptionsSchema.parse(options) };
  const pages = [
    { pageNumber: 1, header: renderIntroduction(report), rows: FIRST_PAGE_ROWS },
    { pageNumber: 2, header: renderContinuationHeader(report), rows: SECOND_PAGE_ROWS },
  ];
  return html`<!doctype html>
    <html lang="${selectLanguage(state)}">
      <head>
        <meta charset="utf-8" />
        <title>${t("report:pdf.title")}</title>
        ${REPORT_STYLES}
      </head>
      <body>
        ${pages.map((page) => renderPage(report, page))}
      </body>
    </html>`.text;
}
