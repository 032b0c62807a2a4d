import { DOCUMENTS } from "../domain/dataModel";
import { getPartition, SINGLE_PARTITION } from "../storage/keys";
import { groupBy } from "../utils/collections";
import { updateHabitHistories } from "./habitHistories";

/**
 * Copies only the partitions that `changes` touch. `partitionById` is an index that is shared
 * between versions of the collection and is updated in place.
 */
function applyRecordChanges(name, collection, changes) {
  const { partitionById } = collection;
  const entryByPartition = new Map();

  function getEntry(partition) {
    if (!entryByPartition.has(partition)) {
      const value = [...(collection.partitions[partition] ?? [])];
      entryByPartition.set(partition, { name, partition, value, movedRecords: [] });
    }
    return entryByPartition.get(partition);
  }

  /** Returns the record that the change replaces or removes, if there is one. */
  function applyChange({ id, record }) {
    const source = partitionById.has(id) ? getEntry(partitionById.get(id)) : null;
    const destination = record ? getEntry(getPartition(name, record)) : null;
    const index = source?.value.findLastIndex((other) => other.id === id);
    const previousRecord = source?.value[index];

    if (source && source === destination) {
      source.value[index] = record;
    } else {
      source?.value.splice(index, 1);
      destination?.value.push(record);
      if (source && destination) source.movedRecords.push(previousRecord);
    }
    if (destination) partitionById.set(id, destination.partition);
    else partitionById.delete(id);
    return previousRecord;
  }

  const transitions = changes.map((change) => ({
    previousRecord: applyChange(change),
    record: change.record,
  }));
  const entries = [...entryByPartition.values()];
  if (entries.length === 0) return { collection, entries, transitions };

  const partitions = { ...collection.partitions };
  for (const { partition, value } of entries) partitions[partition] = value;
  return { collection: { partitions, partitionById }, entries, transitions };
}

/** Returns the state `patch` for `changes`, and the storage `entries` to write, in change order. */
export function applyChanges(state, changes) {
  const patch = {};
  const entries = [];
  for (const [name, namedChanges] of groupBy(changes, (change) => change.name)) {
    if (name in DOCUMENTS) {
      patch[name] = namedChanges.at(-1).document;
      entries.push({ name, partition: SINGLE_PARTITION, value: patch[name] });
      continue;
    }
    const result = applyRecordChanges(name, state[name], namedChanges);
    patch[name] = result.collection;
    entries.push(...result.entries);
    if (name === "habitLogs") {
      patch.habitHistories = updateHabitHistories(state.habitHistories, result.transitions);
    }
  }
  return { patch, entries };
}
