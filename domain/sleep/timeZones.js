// Every stored entry is validated at launch, and an Intl constructor is slow.
const supportedTimeZones = new Set();

export function isSupportedTimeZone(timeZone) {
  if (supportedTimeZones.has(timeZone)) return true;
  try {
    new Intl.DateTimeFormat("en-US", { timeZone });
  } catch {
    return false;
  }
  supportedTimeZones.add(timeZone);
  return true;
}
