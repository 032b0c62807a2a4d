import Papa from "papaparse";
import { TransferError } from "../TransferError";

const MAX_QUOTED_VALUE_LENGTH = 40;
const EXCEL_DELIMITER_HINT = "sep=";

function decodeText({ path, bytes }) {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new TransferError("tableNotUtf8", { path });
  }
}

/** Returns the non-empty rows of the CSV `file` as `{ path, rowNumber, cells }`. */
export function readRows(file) {
  const text = decodeText(file).replace(/\r\n?/g, "\n");
  // Every table starts with a header word or a date, so its first separator is the delimiter.
  // papaparse's own guess can be misled by commas in notes.
  const [delimiter] = text.match(/[,;\t]/) ?? [","];
  const { data, errors } = Papa.parse(text, { delimiter, newline: "\n" });
  const quoteError = errors.find((error) => error.type === "Quotes");
  if (quoteError) {
    throw new TransferError("unclosedQuote", { path: file.path, row: quoteError.row + 1 });
  }
  return data
    .map((cells, index) => ({
      path: file.path,
      rowNumber: index + 1,
      cells: cells.map((cell) => cell.trim()),
    }))
    .filter(({ cells }) => cells.some(Boolean) && cells[0] !== EXCEL_DELIMITER_HINT);
}

export function createCellError({ path, rowNumber }, text, reason = "invalidCell") {
  const value = text.slice(0, MAX_QUOTED_VALUE_LENGTH);
  return new TransferError(reason, { path, row: rowNumber, value });
}

/**
 * Returns the cells of `row` by the names in `headers`, parsed by the zod object `schema`. A
 * missing cell is an empty string. Throws a TransferError that names the first invalid cell.
 */
export function parseRow(row, headers, schema) {
  const textByHeader = Object.fromEntries(
    Object.keys(schema.shape).map((header) => [header, row.cells[headers.indexOf(header)] ?? ""]),
  );
  const result = schema.safeParse(textByHeader);
  if (result.success) return result.data;
  const [header] = result.error.issues[0].path;
  throw createCellError(row, textByHeader[header], header === "date" ? "invalidDate" : undefined);
}

/** Returns the cells of `row` as lower-case letters only: "Target Type" becomes "targettype". */
export function listHeaders(row) {
  return row.cells.map((cell) => cell.toLowerCase().replace(/[^a-z]/g, ""));
}
