/** Every test starts on Monday 11 January 2027 at 09:00 UTC, on fake timers. */
export const DEFAULT_NOW = "2027-01-11T09:00:00.000Z";
export const TODAY = "2027-01-11";
