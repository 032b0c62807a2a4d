const SEARCHED_ENTRY_COUNT = 100;
const MAX_ACTIVITY_COUNT = 6;

/** Returns the newest entry of each recent activity, newest first. `entries` is oldest first. */
export function listRecentActivityEntries(entries) {
  const entryByActivity = new Map();
  for (const entry of entries.slice(-SEARCHED_ENTRY_COUNT).reverse()) {
    const activity = entry.activity.toLowerCase();
    if (!entryByActivity.has(activity)) entryByActivity.set(activity, entry);
  }
  return [...entryByActivity.values()].slice(0, MAX_ACTIVITY_COUNT);
}
