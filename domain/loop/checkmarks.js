/** Loop's special checkmark values. Any larger value is a numerical entry in thousandths. */
export const CHECKMARK_VALUES = { UNKNOWN: -1, NO: 0, YES_AUTO: 1, YES_MANUAL: 2, SKIP: 3 };

const { UNKNOWN, NO, YES_AUTO, YES_MANUAL, SKIP } = CHECKMARK_VALUES;
const THOUSANDTHS_PER_UNIT = 1000;

/**
 * Returns the tier that the checkmark `value` becomes, or null for a day that is not imported.
 * `target` is `{ type: "AT_LEAST" | "AT_MOST", value }`, or null.
 */
export function getCheckmarkTier(value, target) {
  if (value === YES_MANUAL) return "gold";
  if ([UNKNOWN, YES_AUTO, SKIP].includes(value)) return null;

  const targetValue = Math.round((target?.value ?? 0) * THOUSANDTHS_PER_UNIT);
  // NO is an entered zero, which meets an at-most target.
  if (target?.type === "AT_MOST") return value <= targetValue ? "gold" : null;
  if (value === NO) return null;
  if (value >= targetValue) return "gold";
  return value * 2 >= targetValue ? "silver" : "bronze";
}
