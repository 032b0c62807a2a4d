import { mean } from "simple-statistics";
import { getRecordDate, listRecordsInRange } from "../../store/records";
import { html } from "./html";

// Every `report` is the text context plus `{ state, startDate, endDate, hasFreeText }`.

export function listPeriodRecords({ state, startDate, endDate }, name) {
  return listRecordsInRange(state, name, { startDate, endDate });
}

/** Returns `format(mean)`, or the missing-value mark when there are no `values`. */
export function formatMean(
  { t, formatNumber },
  values,
  format = (value) => formatNumber(value, 1),
) {
  return values.length > 0 ? format(mean(values)) : t("common:noValue");
}

export function formatOptionalNumber({ t, formatNumber }, value) {
  return value === null || value === undefined ? t("common:noValue") : formatNumber(value);
}

export function formatRecordDate({ state, formatDate }, name, record) {
  return formatDate(getRecordDate(state, name, record));
}

export function renderSection({ title, detail }, content) {
  return html`<section>
    <div class="heading">
      <h2 class="fixed">${title}</h2>
      <span class="detail right">${detail}</span>
    </div>
    ${content}
  </section>`;
}

export function renderNoEntries({ t }) {
  return html`<p class="muted">${t("report:pdf.noEntries")}</p>`;
}

export function renderEmptySection(report, title) {
  return renderSection({ title }, renderNoEntries(report));
}

export function renderNote(text) {
  return html`<p class="note">${text}</p>`;
}

export function renderOverflow({ t }, omittedCount) {
  return omittedCount > 0 && renderNote(t("report:pdf.moreInCsv", { count: omittedCount }));
}

/** `metrics` is `[{ label, value }]`, both already formatted. */
export function renderMetrics(metrics) {
  const items = metrics.map(
    ({ label, value }) => html`<div><b>${value}</b><span>${label}</span></div>`,
  );
  return html`<div class="metrics">${items}</div>`;
}

/** `columns` is `[{ label, getCell(item), width?, align? }]`. `align` defaults to "right". */
export function renderTable(columns, items) {
  const headers = columns.map(
    ({ label, width, align = "right" }) =>
      html`<th class="${align}" style="width: ${width ? `${width}px` : "auto"}">${label}</th>`,
  );
  const renderCells = (item) =>
    columns.map(({ getCell, align = "right" }) => html`<td class="${align}">${getCell(item)}</td>`);
  return html`<table>
    <tr>
      ${headers}
    </tr>
    ${items.map(
      (item) =>
        html`<tr>
          ${renderCells(item)}
        </tr>`,
    )}
  </table>`;
}
