const LOW_STOCK_PILL_COUNT = 7;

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

/** Returns `medication` with one pill more. This is not a refill, so lowStockAt is kept. */
export function restorePill(medication) {
  if (medication.pillsLeft === null) return medication;
  return { ...medication, pillsLeft: medication.pillsLeft + 1 };
}
