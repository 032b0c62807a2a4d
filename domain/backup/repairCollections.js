import { mapValues } from "../../utils/collections";
import { COLLECTIONS } from "../dataModel";
import { EVERY_WEEKDAY } from "../habits/schemas";
import { createOrphanPredicate, DAY_KEY_GETTERS } from "./backupFile";

const UNKNOWN_TEXT = "?";

// Each replacement is inactive, so it appears in histories but asks nothing of the user.
const REPLACEMENT_FACTORIES = {
  habits: ({ name, createdAt }) => ({
    name,
    goldText: UNKNOWN_TEXT,
    silverText: UNKNOWN_TEXT,
    bronzeText: UNKNOWN_TEXT,
    anchor: UNKNOWN_TEXT,
    microHabit: UNKNOWN_TEXT,
    location: UNKNOWN_TEXT,
    scheduleDays: EVERY_WEEKDAY,
    archived: true,
    createdAt,
  }),
  ladderItems: ({ name }) => ({ text: name, anticipatedSuds: 0, order: 0, done: true }),
  medications: ({ name }) => ({ name, times: [], isStopped: true }),
};

function keepLastRecordPerDay(records, name) {
  const getDayKey = DAY_KEY_GETTERS[name];
  if (!getDayKey) return records;
  return [...new Map(records.map((record) => [getDayKey(record), record])).values()];
}

/**
 * Returns `collections` in a state that backupFileSchema accepts. Storage sets a damaged record
 * aside and keeps the records that refer to it, so each missing parent is replaced by one built
 * from `replacementValues` (`{ name, createdAt }`).
 */
export function repairCollections(collections, replacementValues) {
  const repaired = mapValues(collections, keepLastRecordPerDay);
  for (const [name, { parent }] of Object.entries(COLLECTIONS)) {
    if (!parent) continue;
    const { collectionName, field } = parent;
    const orphans = repaired[name].filter(createOrphanPredicate(repaired, name));
    const replacements = [...new Set(orphans.map((orphan) => orphan[field]))].map((id) =>
      COLLECTIONS[collectionName].schema.parse({
        id,
        ...REPLACEMENT_FACTORIES[collectionName](replacementValues),
      }),
    );
    repaired[collectionName] = [...repaired[collectionName], ...replacements];
  }
  return repaired;
}
