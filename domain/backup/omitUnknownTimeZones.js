function isKnownTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat("en-US", { timeZone }));
  } catch {
    return false;
  }
}

/**
 * Returns `sleepEntries` without the timeZone values that this device does not know, such as a
 * zone renamed after its system was released. Computing with such a value would throw.
 */
export function omitUnknownTimeZones(sleepEntries) {
  const timeZones = [...new Set(sleepEntries.map((entry) => entry.timeZone))];
  const knownTimeZones = new Set(timeZones.filter(isKnownTimeZone));
  return sleepEntries.map((entry) => {
    const { timeZone, ...otherFields } = entry;
    return knownTimeZones.has(timeZone) ? entry : otherFields;
  });
}
