// A generation is one complete copy of the data. The manifest names the current one, so an import
// takes effect with a single write. docs/storage.md describes the format.
import { COLLECTIONS } from "../domain/dataModel";
import { getMonth } from "../utils/dates";

export const KEY_PREFIX = "cairnwell:";
export const MANIFEST_KEY = `${KEY_PREFIX}manifest`;
const DATA_KEY_PREFIX = `${KEY_PREFIX}data:`;
const QUARANTINE_KEY_PREFIX = `${KEY_PREFIX}quarantine:`;

/** The only partition of a document or of a collection with no dateField. */
export const SINGLE_PARTITION = "all";

export function getPartition(collectionName, record) {
  const { dateField } = COLLECTIONS[collectionName];
  return dateField ? getMonth(record[dateField]) : SINGLE_PARTITION;
}

export function createDataKey(generation, { name, partition }) {
  return `${DATA_KEY_PREFIX}${generation}:${name}:${partition}`;
}

export function isDataKey(key) {
  return key.startsWith(DATA_KEY_PREFIX);
}

export function parseDataKey(key) {
  const [generation, name, partition] = key.slice(DATA_KEY_PREFIX.length).split(":");
  return { generation, name, partition };
}

export function createQuarantineKey(id) {
  return `${QUARANTINE_KEY_PREFIX}${id}`;
}
