import { z } from "zod";
import { mapValues } from "../../utils/collections";
import { COLLECTIONS, DOCUMENTS, FORMAT_VERSION } from "../dataModel";
import { timestampField } from "../fields";

export const BACKUP_APP_NAME = "cairnwell";

export const BACKUP_COLLECTIONS = Object.fromEntries(
  Object.entries(COLLECTIONS).filter(([, { isDeviceOnly }]) => !isDeviceOnly),
);

/** For each collection that allows one record per day: the key that must be unique. */
export const DAY_KEY_GETTERS = {
  habitLogs: (log) => `${log.habitId}/${log.date}`,
  sleepEntries: (entry) => entry.nightOf,
};

function findDuplicateIndex(records, getKey) {
  const keys = new Set();
  return records.findIndex((record) => {
    const key = getKey(record);
    if (keys.has(key)) return true;
    keys.add(key);
    return false;
  });
}

/** Returns a predicate for the records of the collection `name` whose parent does not exist. */
export function createOrphanPredicate(collections, name) {
  const { parent } = COLLECTIONS[name];
  if (!parent) return () => false;
  const parentIds = new Set(collections[parent.collectionName].map(({ id }) => id));
  return (record) => !parentIds.has(record[parent.field]);
}

function checkIntegrity(collections, context) {
  for (const [name, records] of Object.entries(collections)) {
    const getDayKey = DAY_KEY_GETTERS[name];
    const indexByReason = {
      duplicateId: findDuplicateIndex(records, ({ id }) => id),
      duplicateDay: getDayKey ? findDuplicateIndex(records, getDayKey) : -1,
      missingParent: records.findIndex(createOrphanPredicate(collections, name)),
    };
    for (const [reason, index] of Object.entries(indexByReason)) {
      if (index >= 0) context.addIssue({ code: "custom", path: [name, index], params: { reason } });
    }
  }
}

/** docs/backup-format.md describes the file. An integrity issue names itself in `params.reason`. */
export const backupFileSchema = z.object({
  app: z.literal(BACKUP_APP_NAME),
  formatVersion: z.literal(FORMAT_VERSION),
  createdAt: timestampField,
  // Strict, because ignoring an unknown collection would lose its records without a message.
  collections: z
    .strictObject(mapValues(BACKUP_COLLECTIONS, ({ schema }) => z.array(schema).default([])))
    .superRefine(checkIntegrity),
  relapsePlan: DOCUMENTS.relapsePlan.schema.default(null),
  settings: DOCUMENTS.settings.schema.prefault({}),
});
