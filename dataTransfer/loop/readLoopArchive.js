import { unzipSync } from "fflate";
import { assertWithinSizeLimit, hasSignature } from "../fileChecks";
import { TransferError } from "../TransferError";

const HABITS_FILE_NAME = "Habits.csv";
const CHECKMARKS_PATH_PATTERN = /^(\d+)[^/]*\/Checkmarks\.csv$/;
const OWN_CSV_FILE_NAME = "habitLogs.csv";

// Some Windows tools write backslashes into entry names.
const normalizePath = (entryName) => entryName.replaceAll("\\", "/");
const getFileName = (entryName) => normalizePath(entryName).split("/").at(-1);

function unzipEntries(zipBytes, filter) {
  try {
    return unzipSync(zipBytes, { filter });
  } catch {
    throw new TransferError("damagedZip");
  }
}

/** Returns the `{ name, originalSize }` of every entry without unpacking any. */
function listEntries(zipBytes) {
  const entries = [];
  unzipEntries(zipBytes, (entry) => {
    entries.push(entry);
    return false;
  });
  return entries;
}

function findHabitsEntryName(entryNames) {
  const matches = entryNames.filter((name) => getFileName(name) === HABITS_FILE_NAME);
  if (matches.length === 1) return matches[0];
  if (matches.length > 1) throw new TransferError("severalExports");
  const isOwnExport = entryNames.some((name) => getFileName(name) === OWN_CSV_FILE_NAME);
  throw new TransferError(isOwnExport ? "ownCsv" : "notLoop");
}

/**
 * Returns `{ habitsFile, checkmarkFileByPosition }`, where a file is `{ path, bytes }`. Loop strips
 * characters from directory names, so only their numeric prefix identifies a habit.
 */
export function readLoopArchive(zipBytes) {
  assertWithinSizeLimit(zipBytes.length);
  if (hasSignature(zipBytes, "sqlite")) throw new TransferError("loopDatabase");
  if (!hasSignature(zipBytes, "zip")) throw new TransferError("notZip");
  const entries = listEntries(zipBytes);
  assertWithinSizeLimit(entries.reduce((sum, entry) => sum + entry.originalSize, 0));

  const habitsEntryName = findHabitsEntryName(entries.map((entry) => entry.name));
  const rootPath = habitsEntryName.slice(0, -HABITS_FILE_NAME.length);
  const getRelativePath = (name) => normalizePath(name.slice(rootPath.length));
  const isCheckmarksEntry = (name) =>
    name.startsWith(rootPath) && CHECKMARKS_PATH_PATTERN.test(getRelativePath(name));
  const bytesByName = unzipEntries(
    zipBytes,
    ({ name }) => name === habitsEntryName || isCheckmarksEntry(name),
  );

  const checkmarkFileByPosition = new Map();
  for (const name of Object.keys(bytesByName).filter(isCheckmarksEntry)) {
    const path = getRelativePath(name);
    const position = Number(path.match(CHECKMARKS_PATH_PATTERN)[1]);
    if (checkmarkFileByPosition.has(position)) throw new TransferError("severalExports");
    checkmarkFileByPosition.set(position, { path, bytes: bytesByName[name] });
  }
  const habitsFile = { path: HABITS_FILE_NAME, bytes: bytesByName[habitsEntryName] };
  return { habitsFile, checkmarkFileByPosition };
}
