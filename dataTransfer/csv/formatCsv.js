import Papa from "papaparse";

// Excel reads a file as UTF-8 only if it begins with this.
const BYTE_ORDER_MARK = "\uFEFF";
// papaparse's default pattern does not match text with a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

function formatListItem(item) {
  if (typeof item !== "object") return item;
  return Object.entries(item)
    .map(([key, value]) => `${key}: ${value}`)
    .join(", ");
}

function formatCell(value, hasDecimalComma) {
  if (Array.isArray(value)) return value.map(formatListItem).join(" | ");
  const isFraction = typeof value === "number" && !Number.isInteger(value);
  return isFraction && hasDecimalComma ? String(value).replace(".", ",") : value;
}

/**
 * Returns `records` as CSV text. `columns` is `{ [header]: (record) => value }`. Where the decimal
 * separator is a comma, spreadsheets expect semicolons between cells.
 */
export function formatCsv({ columns, records, hasDecimalComma }) {
  const getters = Object.values(columns);
  const rows = records.map((record) =>
    getters.map((getValue) => formatCell(getValue(record), hasDecimalComma)),
  );
  const text = Papa.unparse([Object.keys(columns), ...rows], {
    delimiter: hasDecimalComma ? ";" : ",",
    escapeFormulae: FORMULA_PATTERN,
    // Text stays one cell even if a spreadsheet splits on the other delimiter.
    quotes: (value) => typeof value === "string" && /[,;\t]/.test(value),
  });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}
