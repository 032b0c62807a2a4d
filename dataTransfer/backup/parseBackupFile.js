import { MAX_ACTIVE_HABIT_COUNT } from "../../constants/limits";
import { BACKUP_APP_NAME, backupFileSchema } from "../../domain/backup/backupFile";
import { FORMAT_VERSION } from "../../domain/dataModel";
import { compileSchema, parseJson } from "../../storage/validation";
import { assertWithinSizeLimit, hasSignature } from "../fileChecks";
import { TransferError } from "../TransferError";

function decodeText(bytes) {
  try {
    // With `stream`, a file that ends inside a character is reported as truncated JSON.
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new TransferError("notUtf8");
  }
}

function readJson(bytes) {
  assertWithinSizeLimit(bytes.length);
  if (hasSignature(bytes, "pdf")) throw new TransferError("pdf");
  if (hasSignature(bytes, "zip")) throw new TransferError("zip");
  const text = decodeText(bytes).trim();
  if (text === "") throw new TransferError("empty");
  const value = parseJson(text);
  if (value === undefined) throw new TransferError(text.startsWith("{") ? "truncated" : "notJson");
  return value;
}

function createIssueError({ code, path, keys, params }) {
  if (code === "unrecognized_keys") {
    return new TransferError("unknownCollection", { field: keys[0] });
  }
  const [section, collectionName, index, ...fieldPath] = path;
  if (section !== "collections" || index === undefined) {
    return new TransferError("invalidField", { field: path.join(".") });
  }
  const location = { collectionName, position: index + 1 };
  if (params?.reason) return new TransferError(params.reason, location);
  const field = fieldPath.join(".") || collectionName;
  return new TransferError("invalidRecord", { ...location, field });
}

/**
 * Validates the whole file and returns `{ createdAt, collections, relapsePlan, settings }`, which
 * store.replaceAll accepts. Throws a TransferError that names the first problem.
 */
export function parseBackupFile(bytes) {
  const value = readJson(bytes);
  if (value?.app !== BACKUP_APP_NAME) throw new TransferError("otherApp");
  if (value.formatVersion > FORMAT_VERSION) throw new TransferError("newerVersion");

  const result = compileSchema(backupFileSchema).safeParse(value);
  if (!result.success) throw createIssueError(result.error.issues[0]);
  const { createdAt, collections, relapsePlan, settings } = result.data;
  if (collections.habits.filter((habit) => !habit.archived).length > MAX_ACTIVE_HABIT_COUNT) {
    throw new TransferError("tooManyHabits", { maximum: MAX_ACTIVE_HABIT_COUNT });
  }
  return { createdAt, collections, relapsePlan, settings };
}
