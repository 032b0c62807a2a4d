import { zipSync } from "fflate";
import { MAX_IMPORT_BYTES } from "../../constants/limits";
import { parseBackupFile } from "../../dataTransfer/backup/parseBackupFile";
import { captureFailure, createBackupBytes, decodeText, encodeText } from "../support/backupFiles";
import { createHabitFixture, createHabitLogFixture } from "../support/fixtures";

const habit = createHabitFixture({ name: "Café crème" });
const log = createHabitLogFixture();
const cleanBytes = createBackupBytes({ collections: { habits: [habit], habitLogs: [log] } });
const cleanText = decodeText(cleanBytes);
const indentedText = JSON.stringify(JSON.parse(cleanText), null, 2);

const getFailure = (bytes) => captureFailure(() => parseBackupFile(bytes));
const getCollectionsFailure = (collections) => getFailure(createBackupBytes({ collections }));

test.each([
  ["a byte-order mark", `\uFEFF${cleanText}`],
  ["indentation", indentedText],
  ["CRLF line endings", `${indentedText.replaceAll("\n", "\r\n")}\r\n`],
])("a backup with %s equals the clean one", (_, text) => {
  expect(parseBackupFile(encodeText(text))).toEqual(parseBackupFile(cleanBytes));
});

test("a missing collection is empty", () => {
  expect(parseBackupFile(cleanBytes).collections.sleepEntries).toEqual([]);
});

test("PIN fields in the settings are discarded", () => {
  const settings = { pinHash: "abc", pinSalt: "def", isPinEnabled: true };
  const backup = parseBackupFile(createBackupBytes({ settings }));
  expect(Object.keys(backup.settings).join()).not.toMatch(/pinHash|pinSalt|isPinEnabled/);
});

test.each([
  ["an empty file", "empty", new Uint8Array()],
  ["a truncated file", "truncated", cleanBytes.slice(0, -20)],
  ["a file cut inside a character", "truncated", cleanBytes.slice(0, cleanText.indexOf("é") + 1)],
  ["a Latin-1 file", "notUtf8", Buffer.from(cleanText, "latin1")],
  ["another app's JSON", "otherApp", encodeText('{"habits":[]}')],
  ["JSON null", "otherApp", encodeText("null")],
  ["a CSV table", "notJson", encodeText("id,name\r\nwalk,Walk")],
  ["a ZIP", "zip", zipSync({ "habits.csv": encodeText("id") })],
  ["a PDF", "pdf", encodeText("%PDF-1.4")],
  ["formatVersion 2", "newerVersion", createBackupBytes({ formatVersion: 2 })],
  ["a file over the limit", "tooLarge", new Uint8Array(MAX_IMPORT_BYTES + 1)],
])("%s fails with reason %s", (_, reason, bytes) => {
  expect(getFailure(bytes).reason).toBe(reason);
});

test("a file without collections is rejected", () => {
  expect(getCollectionsFailure(undefined)).toEqual({
    reason: "invalidField",
    field: "collections",
  });
});

test("an unknown collection is rejected", () => {
  expect(getCollectionsFailure({ dreams: [{ id: "1" }] })).toEqual({
    reason: "unknownCollection",
    field: "dreams",
  });
});

test("an invalid record is named by collection, position and field", () => {
  const habitLogs = [log, createHabitLogFixture({ date: "2027-01-10", tier: "platinum" })];
  expect(getCollectionsFailure({ habits: [habit], habitLogs })).toEqual({
    reason: "invalidRecord",
    collectionName: "habitLogs",
    position: 2,
    field: "tier",
  });
});

test("a null record is rejected", () => {
  expect(getCollectionsFailure({ habits: [null] }).reason).toBe("invalidRecord");
});

test("a duplicate id is rejected", () => {
  expect(getCollectionsFailure({ habits: [habit, habit] })).toEqual({
    reason: "duplicateId",
    collectionName: "habits",
    position: 2,
  });
});

test("two logs for one habit and day are rejected", () => {
  const habitLogs = [log, { ...log, id: "other" }];
  expect(getCollectionsFailure({ habits: [habit], habitLogs }).reason).toBe("duplicateDay");
});

test("a log of a missing habit is rejected", () => {
  expect(getCollectionsFailure({ habitLogs: [log] }).reason).toBe("missingParent");
});

test("101 active habits are rejected", () => {
  const habits = Array.from({ length: 101 }, (_, index) => ({ ...habit, id: `habit-${index}` }));
  expect(getCollectionsFailure({ habits })).toEqual({ reason: "tooManyHabits", maximum: 100 });
});
