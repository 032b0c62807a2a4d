import { createFilteredNoise, createRandomEnvelope, createSignal } from "./signal";

const DURATION_SEC = 44;
// Uneven spacing and size. `pan` is -1 (left) to 1 (right). The loop point lies in a trough.
const SWELLS = [
  { peakSec: 4.6, level: 0.8, riseSec: 1.7, decaySec: 2.4, pan: -0.5 },
  { peakSec: 12.1, level: 0.5, riseSec: 1.3, decaySec: 1.8, pan: 0.6 },
  { peakSec: 21.8, level: 1, riseSec: 2.3, decaySec: 3, pan: 0.1 },
  { peakSec: 27.4, level: 0.35, riseSec: 1, decaySec: 1.5, pan: -0.7 },
  { peakSec: 36.2, level: 0.7, riseSec: 1.9, decaySec: 2.2, pan: 0.4 },
];
const FOAM_DELAY_SEC = 1.3;

function getSwellLevel({ peakSec, level, riseSec, decaySec }, timeSec) {
  const offsetSec = ((timeSec - peakSec + 1.5 * DURATION_SEC) % DURATION_SEC) - DURATION_SEC / 2;
  if (offsetSec < 0) return level * Math.exp(-((offsetSec / riseSec) ** 2));
  return level / Math.cosh((1.3 * offsetSec) / decaySec);
}

/** `side` is -1 for the left channel and 1 for the right. */
function synthesizeChannel(random, side) {
  const getLevel = (timeSec) =>
    SWELLS.reduce(
      (sum, swell) => sum + getSwellLevel(swell, timeSec) * (1 + 0.25 * side * swell.pan),
      0,
    );
  const createNoise = (output, getCutoffHz) =>
    createFilteredNoise(random, { durationSec: DURATION_SEC, output, getCutoffHz });
  const rumble = createNoise("bandPass", () => 110);
  const surf = createNoise("lowPass", (timeSec) => 420 + 1300 * getLevel(timeSec) ** 1.5);
  const foam = createNoise("bandPass", (timeSec) => 3400 - 1200 * getLevel(timeSec));
  const getTurbulence = createRandomEnvelope(random, DURATION_SEC, 130);
  const getBubbling = createRandomEnvelope(random, DURATION_SEC, 900);

  return createSignal(DURATION_SEC, (timeSec, index) => {
    const level = getLevel(timeSec);
    const foamLevel = getLevel(timeSec - FOAM_DELAY_SEC);
    return (
      rumble[index] * (0.16 + 0.26 * level) +
      surf[index] * (0.2 + 0.6 * level) * (0.85 + 0.3 * getTurbulence(timeSec)) +
      foam[index] * (0.015 + 0.24 * foamLevel) * (0.75 + 0.5 * getBubbling(timeSec))
    );
  });
}

/** Returns `[left, right]`: a low rumble, surf that brightens as it breaks, then receding foam. */
export function synthesizeOcean(random) {
  return [synthesizeChannel(random, -1), synthesizeChannel(random, 1)];
}
