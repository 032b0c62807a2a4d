// A change describes one modification. store.commit applies a list of them together.
import { COLLECTIONS, DOCUMENTS } from "../domain/dataModel";

/** Inserts `record`, or replaces the record with its id. Throws if `record` is invalid. */
export function putRecord(name, record) {
  return { name, id: record.id, record: COLLECTIONS[name].schema.parse(record) };
}

export function removeRecord(name, id) {
  return { name, id, record: null };
}

/** Replaces the document `name`. Throws if `value` is invalid. */
export function putDocument(name, value) {
  return { name, document: DOCUMENTS[name].schema.parse(value) };
}
