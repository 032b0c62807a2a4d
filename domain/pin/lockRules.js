export const PIN_LENGTH = 4;
export const MAX_FAILED_ATTEMPT_COUNT = 5;
const LOCKOUT_DURATION_MS = 30_000;
const BACKGROUND_TIMEOUT_MS = 60_000;

export const INITIAL_ATTEMPTS = { failedAttemptCount: 0, lockoutRemainingMs: 0, updatedAtMs: 0 };

export function recordFailedAttempt(attempts, nowMs) {
  const failedAttemptCount = attempts.failedAttemptCount + 1;
  const isLockedOut = failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT;
  return {
    failedAttemptCount,
    lockoutRemainingMs: isLockedOut ? LOCKOUT_DURATION_MS : 0,
    updatedAtMs: nowMs,
  };
}

/**
 * Subtracts the time since `updatedAtMs` from the lockout. The remaining time is stored in place of
 * a deadline, so a clock that is set back cannot increase it.
 */
export function advanceLockout(attempts, nowMs) {
  if (attempts.lockoutRemainingMs === 0) return attempts;
  const elapsedMs = Math.max(nowMs - attempts.updatedAtMs, 0);
  const lockoutRemainingMs = attempts.lockoutRemainingMs - elapsedMs;
  if (lockoutRemainingMs <= 0) return INITIAL_ATTEMPTS;
  return { ...attempts, lockoutRemainingMs, updatedAtMs: nowMs };
}

/** A negative duration means that the clock was set back and the real duration is unknown. */
export function hasBackgroundTimedOut(backgroundDurationMs) {
  return backgroundDurationMs >= BACKGROUND_TIMEOUT_MS || backgroundDurationMs < 0;
}
