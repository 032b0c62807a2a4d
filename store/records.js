import { COLLECTIONS } from "../domain/dataModel";
import { mapValues, sortByField } from "../utils/collections";
import { addDays, fromDayNumber, getMonth, toDayNumber } from "../utils/dates";
import { memoizeByIdentity } from "../utils/memoize";
import { createDayNumberGetter } from "../utils/times";
import { putRecord, removeRecord } from "./changes";

// Every other dateField holds a timestamp.
const DATE_ONLY_FIELDS = ["date", "nightOf"];

const partitionSorters = mapValues(COLLECTIONS, ({ dateField }) =>
  memoizeByIdentity((records) => (dateField ? sortByField(records, dateField) : records)),
);

function listPartitionRecords(name, partitions, partitionKeys) {
  const sortedPartitions = partitionKeys
    .sort()
    .map((key) => partitionSorters[name](partitions[key]));
  return [].concat(...sortedPartitions);
}

const collectionListers = mapValues(COLLECTIONS, (_, name) =>
  memoizeByIdentity(({ partitions }) =>
    listPartitionRecords(name, partitions, Object.keys(partitions)),
  ),
);

/** Returns every record of `name`, oldest first. The array is reused until the collection changes. */
export function selectRecords(state, name) {
  return collectionListers[name](state[name]);
}

export function selectRecord(state, name, id) {
  const { partitions, partitionById } = state[name];
  return partitions[partitionById.get(id)]?.findLast((record) => record.id === id);
}

export function selectRecordCount(state, name) {
  return state[name].partitionById.size;
}

/** Returns a function from a record of the dated collection `name` to its day number, by the user's day start. */
export function createRecordDayGetter({ timeZone, settings }, name) {
  const { dateField } = COLLECTIONS[name];
  if (DATE_ONLY_FIELDS.includes(dateField)) return (record) => toDayNumber(record[dateField]);
  const getDayNumber = createDayNumberGetter({ timeZone, dayStartTime: settings.dayStartTime });
  return (record) => getDayNumber(Date.parse(record[dateField]));
}

export function getRecordDate(state, name, record) {
  return fromDayNumber(createRecordDayGetter(state, name)(record));
}

/**
 * Returns a new array of the records of `name` from `startDate` to `endDate` inclusive, oldest
 * first. It reads only the months in that range.
 */
export function listRecordsInRange(state, name, { startDate, endDate }) {
  const { dateField } = COLLECTIONS[name];
  const { partitions } = state[name];
  // A UTC timestamp is at most one day away from its local date, plus the day start.
  const lowerBound = addDays(startDate, -1);
  const upperBound = addDays(endDate, 3);
  const interiorStart = addDays(startDate, 2);
  const interiorEnd = addDays(endDate, -1);
  const months = Object.keys(partitions).filter(
    (month) => month >= getMonth(lowerBound) && month <= getMonth(upperBound),
  );
  return listPartitionRecords(name, partitions, months).filter((record) => {
    const value = record[dateField];
    if (value >= interiorStart && value < interiorEnd) return true;
    if (value < lowerBound || value >= upperBound) return false;
    const date = getRecordDate(state, name, record);
    return date >= startDate && date <= endDate;
  });
}

/** Saves `record`, and resolves to whether it reached storage. Its coins follow automatically. */
export function saveRecord(store, name, record) {
  return store.commit([putRecord(name, record)]);
}

// A draft belongs to the record that its key starts with: `<collection name>:<record id>`.
function listDraftRemovals(state, removals) {
  const recordKeys = new Set(removals.map(({ name, id }) => `${name}:${id}`));
  return selectRecords(state, "drafts")
    .filter((draft) => recordKeys.has(draft.id.split(":", 2).join(":")))
    .map((draft) => removeRecord("drafts", draft.id));
}

/** Deletes a record together with its draft and the records that refer to it, and reverses their coins. */
export function deleteRecord(store, name, id) {
  const state = store.getState();
  const childChanges = Object.entries(COLLECTIONS)
    .filter(([, { parent }]) => parent?.collectionName === name)
    .flatMap(([childName, { parent }]) =>
      selectRecords(state, childName)
        .filter((child) => child[parent.field] === id)
        .map((child) => removeRecord(childName, child.id)),
    );
  // Children are written first, so an interrupted write leaves none without its parent.
  const changes = [...childChanges, removeRecord(name, id)];
  return store.commit([...changes, ...listDraftRemovals(state, changes)]);
}
