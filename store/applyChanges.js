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
  const changedPartitions = new Map();
  const transitions = [];

  function getWritableRecords(partition) {
    if (!changedPartitions.has(partition)) {
      changedPartitions.set(partition, [...(collection.partitions[partition] ?? [])]);
    }
    return changedPartitions.get(partition);
  }

  for (const { id, record } of changes) {
    const partition = record && getPartition(name, record);
    // The destination is written first, so an interrupted move to another month loses nothing.
    const records = record && getWritableRecords(partition);
    let previousRecord = null;
    let insertIndex = records?.length;
    if (partitionById.has(id)) {
      const previousRecords = getWritableRecords(partitionById.get(id));
      const index = previousRecords.findLastIndex((other) => other.id === id);
      [previousRecord] = previousRecords.splice(index, 1);
      partitionById.delete(id);
      if (previousRecords === records) insertIndex = index;
    }
    if (record) {
      records.splice(insertIndex, 0, record);
      partitionById.set(id, partition);
    }
    transitions.push({ previousRecord, record });
  }

  const partitions = { ...collection.partitions, ...Object.fromEntries(changedPartitions) };
  return {
    collection: changedPartitions.size > 0 ? { partitions, partitionById } : collection,
    entries: [...changedPartitions].map(([partition, value]) => ({ name, partition, value })),
    transitions,
  };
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
