/**
 * Returns `{ id, date, records }` for the newest `dayCount` days that have records, newest day
 * first. `records` is oldest first, as is each day's list. Older records are never visited.
 */
export function groupNewestDays(records, { dayCount, getDate }) {
  const days = [];
  for (let index = records.length - 1; index >= 0; index -= 1) {
    const date = getDate(records[index]);
    if (days.at(-1)?.date !== date) {
      if (days.length === dayCount) break;
      days.push({ id: date, date, records: [] });
    }
    days.at(-1).records.unshift(records[index]);
  }
  return days;
}
