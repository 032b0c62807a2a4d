/** Returns a Map from `getKey(item)` to the items with that key, in input order. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns a copy of `items` in ascending order of `field` (a number, date or timestamp). */
export function sortByField(items, field) {
  return [...items].sort((first, second) => {
    if (first[field] === second[field]) return 0;
    return first[field] < second[field] ? -1 : 1;
  });
}

/** Returns `items` without `item` if it is present, and with it otherwise. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function mapValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value, key)]),
  );
}
