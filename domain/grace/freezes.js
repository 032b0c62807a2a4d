import { addDays } from "../../utils/dates";

/** Returns the freeze that covers `date`. startDate and endDate are inclusive. */
export function findFreeze(freezes, date) {
  return freezes.find(
    ({ startDate, endDate }) => startDate <= date && (!endDate || date <= endDate),
  );
}

export function isFrozen(freezes, date) {
  return findFreeze(freezes, date) !== undefined;
}

/** Returns the freeze that has not been ended, if there is one. */
export function findActiveFreeze(freezes) {
  return freezes.find((freeze) => !freeze.endDate);
}

/** Returns the earliest startDate that overlaps none of the ended `freezes`, or null for any. */
export function getEarliestStartDate(freezes) {
  const endDates = freezes.map((freeze) => freeze.endDate).filter(Boolean);
  return endDates.length > 0 ? addDays(endDates.sort().at(-1), 1) : null;
}
