import { MS_PER_MINUTE } from "../../utils/dates";

const LOW_STOCK_PILL_COUNT = 7;

/** The time from lowStockAt to the refill reminder. The system drops a reminder in the past. */
export const LOW_STOCK_DELAY_MS = MS_PER_MINUTE;

export function isLowStock({ pillsLeft }) {
  return pillsLeft !== null && pillsLeft <= LOW_STOCK_PILL_COUNT;
}

/** Returns the whole days that the pills last, or null without a count or a daily schedule. */
export function computeDaysLeft({ pillsLeft, times }) {
  return pillsLeft === null || times.length === 0 ? null : Math.floor(pillsLeft / times.length);
}

/** Returns `medication` with the `pillsLeft` that the user has counted or refilled. */
export function applyPillCount(medication, pillsLeft, timestamp) {
  const lowStockAt = isLowStock({ pillsLeft }) ? (medication.lowStockAt ?? timestamp) : null;
  return { ...medication, pillsLeft, lowStockAt };
}

/** Returns `medication` with one pill fewer. Requires pillsLeft above 0. */
export function deductPill(medication, timestamp) {
  const pillsLeft = medication.pillsLeft - 1;
  return isLowStock({ pillsLeft })
    ? applyPillCount(medication, pillsLeft, timestamp)
    : { ...medication, pillsLeft };
}

/**
 * Returns `medication` with one pill more. This is not a refill, so it clears lowStockAt only when
 * the stock is no longer low and the refill reminder is still pending at `nowMs`.
 */
export function restorePill(medication, nowMs) {
  const { pillsLeft, lowStockAt } = medication;
  if (pillsLeft === null) return medication;
  const restored = { ...medication, pillsLeft: pillsLeft + 1 };
  const isReminderPending =
    lowStockAt !== null && nowMs < Date.parse(lowStockAt) + LOW_STOCK_DELAY_MS;
  return isReminderPending && !isLowStock(restored) ? { ...restored, lowStockAt: null } : restored;
}
