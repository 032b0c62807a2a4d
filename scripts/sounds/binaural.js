import { createSignal, FULL_TURN } from "./signal";

const DURATION_SEC = 30;
const BEAT_HZ = 6;
// Whole frequencies complete a whole number of cycles in the loop.
const PARTIALS = [
  { frequencyHz: 196, level: 1 },
  { frequencyHz: 98, level: 0.35 },
  { frequencyHz: 294, level: 0.18 },
];

function synthesizeChannel(offsetHz) {
  return createSignal(DURATION_SEC, (timeSec) =>
    PARTIALS.reduce(
      (sum, { frequencyHz, level }) =>
        sum + level * Math.sin(FULL_TURN * (frequencyHz + offsetHz) * timeSec),
      0,
    ),
  );
}

/** Returns `[left, right]`. Every partial on the right is BEAT_HZ higher. */
export function synthesizeBinaural() {
  return [synthesizeChannel(0), synthesizeChannel(BEAT_HZ)];
}
