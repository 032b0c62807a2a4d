import { SCREENERS, SELF_HARM_ITEM_INDEX } from "../../domain/screeners/scoring";
import { html } from "./html";
import {
  formatOptionalNumber,
  formatRecordDate,
  listPeriodRecords,
  renderNoEntries,
  renderOverflow,
  renderSection,
  renderTable,
} from "./parts";
import { renderScreenerChart } from "./screenerChart";

const MAX_ROW_COUNT = 7;

const getItem9Answer = (result) => result.answers[SELF_HARM_ITEM_INDEX];

function listColumns(report, type) {
  const { t } = report;
  const columns = [
    {
      label: t("report:pdf.date"),
      width: 110,
      align: "left",
      getCell: (result) => formatRecordDate(report, "screenerResults", result),
    },
    {
      label: t("report:pdf.screeners.total"),
      width: 42,
      align: "left",
      getCell: (result) => html`<b>${result.total}</b>`,
    },
    {
      label: t("report:pdf.screeners.band"),
      align: "left",
      getCell: (result) => t(`screeners:bands.${result.band}`),
    },
  ];
  const item9Column = {
    label: t("report:pdf.screeners.item9"),
    width: 36,
    getCell(result) {
      const text = formatOptionalNumber(report, getItem9Answer(result));
      return getItem9Answer(result) > 0 ? html`<b>▲ ${text}</b>` : text;
    },
  };
  return type === "PHQ9" ? [...columns, item9Column] : columns;
}

function renderHistory(report, type, results) {
  const { t } = report;
  const range = t(`report:pdf.screeners.${type}`, { maximum: SCREENERS[type].maximumTotal });
  const shownResults = results.slice(-MAX_ROW_COUNT).reverse();
  const content = results.length > 0 && [
    renderScreenerChart(report, type, results),
    renderTable(listColumns(report, type), shownResults),
    renderOverflow(report, results.length - shownResults.length),
  ];
  return html`<div>
    <p><b>${t(`screeners:names.${type}`)}</b> <span class="muted">${range}</span></p>
    ${content || renderNoEntries(report)}
  </div>`;
}

// This covers every result of the period, so a positive answer is never hidden by the row limit.
function renderItem9Summary(report, results) {
  const { t } = report;
  const lastPositiveResult = results.findLast((result) => getItem9Answer(result) > 0);
  const summary = lastPositiveResult
    ? t("report:pdf.screeners.item9Positive", {
        positiveCount: results.filter((result) => getItem9Answer(result) > 0).length,
        resultCount: results.length,
        answer: getItem9Answer(lastPositiveResult),
        date: formatRecordDate(report, "screenerResults", lastPositiveResult),
      })
    : t("report:pdf.screeners.item9Zero");
  return html`<div class="box ${lastPositiveResult ? "flagged" : ""}">
    <p><b>${t("report:pdf.screeners.item9Title")}</b></p>
    <p>${summary}</p>
  </div>`;
}

export function renderScreenerSection(report) {
  const results = listPeriodRecords(report, "screenerResults");
  const listResults = (type) => results.filter((result) => result.type === type);
  const histories = Object.keys(SCREENERS).map((type) =>
    renderHistory(report, type, listResults(type)),
  );
  const item9Results = results.filter((result) => getItem9Answer(result) !== undefined);
  return renderSection({ title: report.t("report:sections.screeners") }, [
    html`<div class="columns">${histories}</div>`,
    item9Results.length > 0 && renderItem9Summary(report, item9Results),
  ]);
}
