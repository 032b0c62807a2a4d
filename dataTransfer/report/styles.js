import { html } from "./html";
import { FONT_SIZE, LINE_HEIGHT, PAGE_HEIGHT, PAGE_WIDTH, ROW_PADDING } from "./layout";

// Only greys, and only borders and SVG for graphics, because printers omit backgrounds.
// The margins are part of .page, because Android and iOS take page margins from different options.
export const REPORT_STYLES = html`<style>
  @page {
    size: A4;
    margin: 0;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  body {
    color: #111;
    font:
      ${FONT_SIZE}px / ${LINE_HEIGHT}px Roboto,
      Helvetica,
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
  }
  .page {
    display: flex;
    flex-direction: column;
    width: ${PAGE_WIDTH}px;
    min-height: ${PAGE_HEIGHT}px;
    margin: 0 auto;
    padding-top: 44px;
  }
  .page + .page {
    break-before: page;
  }
  header,
  footer,
  .heading {
    display: flex;
    justify-content: space-between;
    gap: 16px;
  }
  header,
  .heading {
    align-items: baseline;
  }
  footer {
    margin-top: auto;
    padding-top: 10px;
    color: #555;
    font-size: 9px;
    line-height: 12px;
  }
  h1 {
    font-size: 22px;
    line-height: 28px;
    letter-spacing: -0.4px;
  }
  h2 {
    font-size: 14px;
    line-height: 18px;
  }
  section {
    margin-top: 14px;
  }
  .heading {
    margin-bottom: 5px;
    padding-bottom: 2px;
    border-bottom: 1.5px solid #111;
  }
  .name {
    margin-top: 2px;
    font-size: 13px;
    line-height: 17px;
  }
  .detail {
    font-size: 11px;
  }
  .spacer {
    flex: 1;
    max-height: 20px;
  }
  .fixed {
    flex: none;
  }
  .muted {
    color: #555;
  }
  .note {
    margin-top: 3px;
    color: #555;
    font-size: 10px;
    line-height: 13px;
  }
  .box {
    margin-top: 8px;
    padding: 6px 10px;
    border: 1px solid #aaa;
    border-radius: 5px;
  }
  .box.flagged {
    border: 2px solid #111;
  }
  .columns {
    display: flex;
    gap: 24px;
  }
  .metrics > * {
    flex: 1;
  }
  .columns > * {
    flex: 1;
    min-width: 0;
  }
  .metrics {
    display: flex;
    gap: 8px;
    margin-bottom: 4px;
  }
  .metrics b {
    white-space: nowrap;
    display: block;
    font-size: 14px;
    line-height: 19px;
  }
  .metrics span {
    display: block;
    color: #555;
    font-size: 10px;
    line-height: 12px;
  }
  table {
    width: 100%;
    table-layout: fixed;
    border-spacing: 0;
  }
  th,
  td {
    padding: ${(ROW_PADDING - 1) / 2}px 0;
    border-bottom: 1px solid #ddd;
  }
  th {
    color: #555;
    font-size: 10px;
    font-weight: normal;
    vertical-align: bottom;
  }
  td {
    vertical-align: top;
  }
  .left {
    text-align: left;
  }
  .right {
    text-align: right;
  }
  .excerpt {
    margin-top: ${ROW_PADDING}px;
    padding-left: 6px;
    border-left: 2px solid #bbb;
  }
  .chart {
    display: block;
    margin: 2px 0 4px;
    font-size: 9px;
  }
</style>`;
