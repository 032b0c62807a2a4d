import { CHECKMARK_VALUES, getCheckmarkTier } from "../../domain/loop/checkmarks";
import { loopCheckmarkRowSchema, loopHabitRowSchema } from "../../domain/loop/schemas";
import { sortByField } from "../../utils/collections";
import { TransferError } from "../TransferError";
import { readLoopArchive } from "./readLoopArchive";
import { createCellError, listHeaders, parseRow, readRows } from "./readTable";

// Through Loop 2.3.0 a checkmark table has these columns and no header row.
const DEFAULT_CHECKMARK_HEADERS = ["date", "value", "notes"];

function assertUniqueValues(rows, values) {
  const seenValues = new Set();
  values.forEach((value, index) => {
    if (seenValues.has(value)) throw createCellError(rows[index], String(value), "repeatedCell");
    seenValues.add(value);
  });
}

function readHabitRows(file) {
  const [headerRow, ...rows] = readRows(file);
  const headers = headerRow ? listHeaders(headerRow) : [];
  if (!headers.includes("position") || !headers.includes("name")) {
    throw new TransferError("missingHeader");
  }
  if (rows.length === 0) throw new TransferError("noHabits");
  const habitRows = rows.map((row) => parseRow(row, headers, loopHabitRowSchema));
  assertUniqueValues(
    rows,
    habitRows.map(({ position }) => position),
  );
  return habitRows;
}

function readCheckmarks(file) {
  const allRows = file ? readRows(file) : [];
  const hasHeader = allRows.length > 0 && listHeaders(allRows[0]).includes("date");
  const headers = hasHeader ? listHeaders(allRows[0]) : DEFAULT_CHECKMARK_HEADERS;
  const rows = hasHeader ? allRows.slice(1) : allRows;
  const checkmarks = rows.map((row) => parseRow(row, headers, loopCheckmarkRowSchema));
  assertUniqueValues(
    rows,
    checkmarks.map(({ date }) => date),
  );
  return sortByField(checkmarks, "date");
}

function getTarget(habitRow) {
  const { type, unit, targettype: targetType, targetvalue: value } = habitRow;
  const hasTarget = type === "NUMERICAL" && (targetType === "AT_MOST" || value > 0);
  return hasTarget ? { type: targetType || "AT_LEAST", value, unit } : null;
}

function createHabit(habitRow, checkmarks) {
  const target = getTarget(habitRow);
  const days = checkmarks.map(({ date, value, notes }) => ({
    date,
    tier: getCheckmarkTier(value, target),
    note: notes,
  }));
  return {
    name: habitRow.name,
    archived: habitRow.archived,
    logs: days.filter(({ tier }) => tier),
    target,
    frequency: {
      repetitionCount: habitRow.frequencynumerator || habitRow.numrepetitions || 1,
      dayCount: habitRow.frequencydenominator || habitRow.interval || 1,
    },
    omittedNoteCount: days.filter(({ tier, note }) => !tier && note).length,
    skippedDayCount: checkmarks.filter(({ value }) => value === CHECKMARK_VALUES.SKIP).length,
  };
}

/**
 * Parses the CSV ZIP of Loop Habit Tracker, or throws a TransferError. Returns `{ habits }`, each
 * `{ name, archived, logs: [{ date, tier, note }], target, frequency, omittedNoteCount,
 * skippedDayCount }` with its logs oldest first.
 */
export function parseLoopExport(zipBytes) {
  const { habitsFile, checkmarkFileByPosition } = readLoopArchive(zipBytes);
  const habitRows = readHabitRows(habitsFile);
  const positions = new Set(habitRows.map(({ position }) => position));
  for (const [position, { path }] of checkmarkFileByPosition) {
    if (!positions.has(position)) throw new TransferError("unlistedHabit", { path });
  }
  return {
    habits: habitRows.map((habitRow) =>
      createHabit(habitRow, readCheckmarks(checkmarkFileByPosition.get(habitRow.position))),
    ),
  };
}
