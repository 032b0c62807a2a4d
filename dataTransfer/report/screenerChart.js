import { scaleLinear } from "d3-scale";
import { line } from "d3-shape";
import { SCREENERS } from "../../domain/screeners/scoring";
import { getRecordDate } from "../../store/records";
import { toDayNumber } from "../../utils/dates";
import { html } from "./html";

const WIDTH = 320;
const HEIGHT = 144;
const PLOT = { left: 20, right: WIDTH - 5, top: 6, bottom: HEIGHT - 18 };
const MAX_LARGE_POINT_COUNT = 30;

/** Returns an SVG of the totals of `results` across the period, with a line at each band. */
export function renderScreenerChart(report, type, results) {
  const { state, startDate, endDate, formatDate } = report;
  const { maximumTotal, bands } = SCREENERS[type];
  const getX = scaleLinear([startDate, endDate].map(toDayNumber), [PLOT.left + 5, PLOT.right]);
  const getY = scaleLinear([0, maximumTotal], [PLOT.bottom, PLOT.top]);
  const points = results.map((result) => [
    getX(toDayNumber(getRecordDate(state, "screenerResults", result))),
    getY(result.total),
  ]);
  const radius = points.length > MAX_LARGE_POINT_COUNT ? 1.2 : 2.8;
  const gridLines = [...bands.map((band) => band.minimumTotal), maximumTotal].map(
    (total) => html`
      <path d="M${PLOT.left} ${getY(total)}H${WIDTH}" stroke="${total === 0 ? "#777" : "#ddd"}" />
      <text x="${PLOT.left - 5}" y="${getY(total) + 3}" text-anchor="end">${total}</text>
    `,
  );

  return html`<svg class="chart" width="${WIDTH}" height="${HEIGHT}" fill="#555">
    ${gridLines}
    <text x="${PLOT.left}" y="${HEIGHT - 5}">${formatDate(startDate)}</text>
    <text x="${WIDTH - 1}" y="${HEIGHT - 5}" text-anchor="end">${formatDate(endDate)}</text>
    <path d="${line()(points)}" fill="none" stroke="#111" stroke-width="1.4" />
    ${points.map(([x, y]) => html`<circle cx="${x}" cy="${y}" r="${radius}" fill="#111" />`)}
  </svg>`;
}
