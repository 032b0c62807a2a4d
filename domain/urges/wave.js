export const URGE_DURATION_MS = 300_000;

const GUIDANCE_IDS = ["arrive", "locate", "rise", "crest", "stay", "ease", "settle"];

/** Returns the id of the guidance at `elapsedMs`. Each has an equal share; "crest" is the middle. */
export function getGuidanceId(elapsedMs) {
  const index = Math.floor((elapsedMs / URGE_DURATION_MS) * GUIDANCE_IDS.length);
  return GUIDANCE_IDS[Math.min(index, GUIDANCE_IDS.length - 1)];
}

/** Returns 0 at the start and the end of a session, and 1 at its midpoint. */
export function getWaveIntensity(elapsedMs) {
  "worklet";
  return Math.sin((Math.PI * elapsedMs) / URGE_DURATION_MS) ** 2;
}
