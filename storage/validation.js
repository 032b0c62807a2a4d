import { z } from "zod";
import { COLLECTIONS, DOCUMENTS } from "../domain/dataModel";
import { memoizeByIdentity } from "../utils/memoize";

/** A compiled schema validates several times faster. Each is compiled on first use, not at launch. */
export const compileSchema = memoizeByIdentity(z.compile);

/** Returns undefined when `text` is not JSON. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Validates one stored partition and returns `{ value, rejectedValues }`.
 * `partitionById` collects the ids of the whole collection; a repeated id is rejected.
 */
export function parsePartition({ name, partition, text, partitionById }) {
  const storedRecords = parseJson(text);
  if (!Array.isArray(storedRecords)) return { value: [], rejectedValues: [text] };

  const schema = compileSchema(COLLECTIONS[name].schema);
  const records = [];
  const rejectedValues = [];
  for (const storedRecord of storedRecords) {
    const { success, data: record } = schema.safeParse(storedRecord);
    if (success && !partitionById.has(record.id)) {
      partitionById.set(record.id, partition);
      records.push(record);
    } else {
      rejectedValues.push(storedRecord);
    }
  }
  return { value: records, rejectedValues };
}

/** Validates one stored document. An invalid field takes its default and the others are kept. */
export function parseDocument({ name, text }) {
  const { schema, defaultValue } = DOCUMENTS[name];
  const storedValue = parseJson(text);
  const result = schema.safeParse(storedValue);
  if (result.success) return { value: result.data, rejectedValues: [] };

  const validFields = { ...storedValue };
  for (const issue of result.error.issues) delete validFields[issue.path[0]];
  return { value: schema.safeParse(validFields).data ?? defaultValue, rejectedValues: [text] };
}
