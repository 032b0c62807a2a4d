import { zipSync } from "fflate";
import { MAX_IMPORT_BYTES } from "../../constants/limits";
import { parseLoopExport } from "../../dataTransfer/loop/parseLoopExport";
import { getCheckmarkTier } from "../../domain/loop/checkmarks";
import { mapValues } from "../../utils/collections";
import { captureFailure, encodeText } from "../support/backupFiles";
import { createLoopZip, LOOP_HEADER, LOOP_TABLES } from "../support/loopFiles";

const STRETCH_PATH = "001 Stretch/Checkmarks.csv";

const parseTables = (tables) => parseLoopExport(createLoopZip(tables)).habits;
const getFailure = (bytes) => captureFailure(() => parseLoopExport(bytes));
const getTablesFailure = (tables) => getFailure(createLoopZip({ ...LOOP_TABLES, ...tables }));
const transformTexts = (transform) => mapValues(LOOP_TABLES, transform);
const transformPaths = (transform) =>
  Object.fromEntries(Object.entries(LOOP_TABLES).map(([path, text]) => [transform(path), text]));

test("completed days become Gold logs with their notes, oldest first", () => {
  expect(parseTables()[0].logs).toEqual([
    { date: "2027-01-04", tier: "gold", note: "" },
    { date: "2027-01-08", tier: "gold", note: "Stiff, but fine" },
  ]);
});

test("notes on other days and skipped days are counted", () => {
  expect(parseTables()[0]).toMatchObject({ omittedNoteCount: 1, skippedDayCount: 1 });
});

test("a numerical habit is graded against its target", () => {
  expect(parseTables()[1].logs.map(({ tier }) => tier)).toEqual(["bronze", "silver", "gold"]);
});

test("the archived flag is read", () => {
  expect(parseTables().map(({ archived }) => archived)).toEqual([false, false, true]);
});

test.each([
  [3999, { type: "AT_LEAST", value: 4 }, "silver"],
  [1999, { type: "AT_LEAST", value: 4 }, "bronze"],
  [0, { type: "AT_LEAST", value: 4 }, null],
  [1100, { type: "AT_LEAST", value: 1.1 }, "gold"],
  [2000, { type: "AT_MOST", value: 2 }, "gold"],
  [2001, { type: "AT_MOST", value: 2 }, null],
  [0, { type: "AT_MOST", value: 0 }, "gold"],
  [-1, { type: "AT_MOST", value: 2 }, null],
  [3, { type: "AT_MOST", value: 2 }, null],
  [500, null, "gold"],
  [1, null, null],
])("the value %i with target %j is %s", (value, target, expectedTier) => {
  expect(getCheckmarkTier(value, target)).toBe(expectedTier);
});

test.each([
  ["1.8", "Position,Name,Description,NumRepetitions,Interval,Color\n001,Stretch,,2,3,#FF8F00"],
  ["2.2", "Position,Name,Question,Description,NumRepetitions,Interval,Color\n001,Stretch,,,2,3,#F"],
])("the headerless checkmarks of Loop %s are read", (_, habitsText) => {
  const checkmarksText = "2015-01-25,2\n2015-01-24,1\n2015-01-23,3500\n2015-01-22,-1";
  expect(parseTables({ "Habits.csv": habitsText, [STRETCH_PATH]: checkmarksText })).toMatchObject([
    {
      frequency: { repetitionCount: 2, dayCount: 3 },
      logs: [{ date: "2015-01-23" }, { date: "2015-01-25" }],
    },
  ]);
});

test.each([
  ["a byte-order mark", transformTexts((text) => `\uFEFF${text}`)],
  ["CRLF", transformTexts((text) => text.replaceAll("\n", "\r\n"))],
  ["semicolons", transformTexts((text) => text.replace(/,(?! )/g, ";"))],
  ["empty rows", transformTexts((text) => `\n${text}\n,,\n\n`)],
  ["positions without zeros", transformTexts((text) => text.replaceAll("\n00", "\n"))],
  ["a sep= line", transformTexts((text) => `sep=,\n${text}`)],
  ["respelled headers", transformTexts((text) => text.replace("Target Value", "target_value"))],
  ["an exponent", transformTexts((text) => text.replace("4000", "4E+03"))],
  ["a German TRUE", transformTexts((text) => text.replace("true", "WAHR"))],
  ["a decimal comma", transformTexts((text) => text.replace("4.0", '"4,0"'))],
  ["an enclosing directory", transformPaths((path) => `Loop 2027/${path}`)],
  ["backslashes", transformPaths((path) => path.replace("/", "\\"))],
  ["stripped directory names", transformPaths((path) => path.replace(/ \w+/, ""))],
  ["macOS metadata", { ...LOOP_TABLES, "__MACOSX/._Habits.csv": "\0" }],
])("a copy with %s equals the original", (_, tables) => {
  expect(parseTables(tables)).toEqual(parseTables());
});

test.each([
  ["missing", {}],
  ["empty", { [STRETCH_PATH]: "" }],
  ["header-only", { [STRETCH_PATH]: "Date,Value,Notes\n" }],
])("a habit whose checkmarks are %s has no logs", (_, tables) => {
  expect(parseTables({ "Habits.csv": LOOP_TABLES["Habits.csv"], ...tables })[0].logs).toEqual([]);
});

test.each([
  ["a bare table", "notZip", encodeText(LOOP_HEADER)],
  ["Loop's database", "loopDatabase", encodeText("SQLite format 3\0")],
  ["a truncated ZIP", "damagedZip", createLoopZip().slice(0, 200)],
  ["another ZIP", "notLoop", createLoopZip({ "notes.txt": "a" })],
  ["our CSV export", "ownCsv", createLoopZip({ "habits.csv": "id", "habitLogs.csv": "id" })],
  ["two exports", "severalExports", createLoopZip({ "a/Habits.csv": "", "b/Habits.csv": "" })],
  ["an export with no habits", "noHabits", createLoopZip({ "Habits.csv": LOOP_HEADER })],
  ["a table with no header", "missingHeader", createLoopZip({ "Habits.csv": "001,Stretch" })],
  ["a Latin-1 table", "tableNotUtf8", zipSync({ "Habits.csv": Uint8Array.of(0x43, 0xe9, 0x0a) })],
])("%s fails with reason %s", (_, reason, bytes) => {
  expect(getFailure(bytes).reason).toBe(reason);
});

test("a ZIP that unpacks past the limit is rejected", () => {
  const bytes = zipSync({ "Habits.csv": new Uint8Array(MAX_IMPORT_BYTES + 1) }, { level: 1 });
  expect(getFailure(bytes)).toEqual({ reason: "tooLarge", maximum: 50 });
});

test("a date that a spreadsheet rewrote is named by file, row and value", () => {
  expect(
    getTablesFailure({ [STRETCH_PATH]: "Date,Value,Notes\n\n01/02/2027,YES_MANUAL," }),
  ).toEqual({
    reason: "invalidDate",
    path: STRETCH_PATH,
    row: 3,
    value: "01/02/2027",
  });
});

test.each([
  ["an unknown value", "invalidCell", { [STRETCH_PATH]: "2027-01-04,MAYBE" }],
  ["a repeated date", "repeatedCell", { [STRETCH_PATH]: "2027-01-04,2\n2027-01-04,0" }],
  ["an open quote", "unclosedQuote", { [STRETCH_PATH]: '2027-01-04,2,"a\n2027-01-03,2,' }],
  ["an unlisted directory", "unlistedHabit", { "009 Swim/Checkmarks.csv": "2027-01-04,2" }],
  [
    "an ambiguous target",
    "invalidCell",
    { "Habits.csv": LOOP_TABLES["Habits.csv"].replace("4.0", "10.000") },
  ],
])("%s fails with reason %s", (_, reason, tables) => {
  expect(getTablesFailure(tables).reason).toBe(reason);
});
