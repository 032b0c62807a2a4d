export const PHASE_DURATION_MS = 5500;
export const CYCLE_DURATION_MS = 2 * PHASE_DURATION_MS;
export const MIN_BREATHING_MINUTES = 1;
export const MAX_BREATHING_MINUTES = 20;

/** Returns the whole number of cycles nearest to `minuteCount`, so a session ends on an exhale. */
export function getBreathingDurationMs(minuteCount) {
  return Math.round((minuteCount * 60_000) / CYCLE_DURATION_MS) * CYCLE_DURATION_MS;
}

export function getBreathPhase(elapsedMs) {
  return elapsedMs % CYCLE_DURATION_MS < PHASE_DURATION_MS ? "inhale" : "exhale";
}

export function countBreaths(elapsedMs) {
  return Math.floor(elapsedMs / CYCLE_DURATION_MS);
}

/** Returns 0 at the end of an exhale and 1 at the end of an inhale, eased at both turns. */
export function getBreathExpansion(elapsedMs) {
  "worklet";
  return (1 - Math.cos((Math.PI * elapsedMs) / PHASE_DURATION_MS)) / 2;
}
