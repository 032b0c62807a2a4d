export const SOUND_IDS = ["ocean", "forest", "binaural"];
export const SLEEP_TIMER_MINUTES = [15, 30, 60, 90];

const FADE_OUT_DURATION_MS = 60_000;

/**
 * Returns the player's amplitude (0 to 1) for the slider's `volume`, with `remainingMs` left on the
 * sleep timer. The level is squared because perceived loudness is not linear in amplitude.
 */
export function computeGain(volume, remainingMs) {
  const fadeLevel = Math.min(remainingMs / FADE_OUT_DURATION_MS, 1);
  return (volume * fadeLevel) ** 2;
}
