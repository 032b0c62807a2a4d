import {
  createChirpSong,
  createCooSong,
  createTrillSong,
  createWarbleSong,
  createWhistleSong,
  synthesizeSong,
} from "./birdsong";
import {
  createFilteredNoise,
  createRandomEnvelope,
  createSignal,
  mixInto,
  pickInRange,
} from "./signal";

const DURATION_SEC = 76;
// A lower `gain` places a bird further away.
const BIRDS = [
  { createSong: createWarbleSong, songCount: 7, gain: 1 },
  { createSong: createWarbleSong, songCount: 9, gain: 0.22 },
  { createSong: createWhistleSong, songCount: 6, gain: 0.55 },
  { createSong: createTrillSong, songCount: 4, gain: 0.6 },
  { createSong: createChirpSong, songCount: 8, gain: 0.4 },
  { createSong: createCooSong, songCount: 3, gain: 0.5 },
];
const ECHO_COUNT = 40;
const MAX_ECHO_DELAY_SEC = 0.8;

function synthesizeWind(random) {
  const getSlowGust = createRandomEnvelope(random, DURATION_SEC, 13);
  const getFastGust = createRandomEnvelope(random, DURATION_SEC, 41);
  const getFlutter = createRandomEnvelope(random, DURATION_SEC, 700);
  const getGust = (timeSec) => 0.75 * getSlowGust(timeSec) + 0.25 * getFastGust(timeSec);
  const createNoise = (getCutoffHz, damping) =>
    createFilteredNoise(random, {
      durationSec: DURATION_SEC,
      output: "bandPass",
      getCutoffHz,
      damping,
    });
  const air = createNoise((timeSec) => 200 + 420 * getGust(timeSec), 0.9);
  const leaves = createNoise(() => 3200, 1.4);

  return createSignal(DURATION_SEC, (timeSec, index) => {
    const gust = getGust(timeSec);
    const leafLevel = 0.004 + 0.06 * gust ** 3 * (0.6 + 0.8 * getFlutter(timeSec));
    return air[index] * (0.05 + 0.14 * gust ** 2) + leaves[index] * leafLevel;
  });
}

function synthesizeBirds(random) {
  const samples = createSignal(DURATION_SEC, () => 0);
  for (const { createSong, songCount, gain } of BIRDS) {
    const offsetSec = random() * DURATION_SEC;
    for (let songIndex = 0; songIndex < songCount; songIndex += 1) {
      mixInto(samples, synthesizeSong(createSong(random)), {
        startSec: offsetSec + ((songIndex + 0.65 * random()) * DURATION_SEC) / songCount,
        gain: gain * pickInRange(random, 0.6, 1),
      });
    }
  }
  return samples;
}

/** Returns `[mono]`: gusting wind, leaves, and six birds with a sparse reverberation. */
export function synthesizeForest(random) {
  const samples = synthesizeWind(random);
  const birds = synthesizeBirds(random);
  mixInto(samples, birds, { startSec: 0, gain: 0.7 });
  for (let echoIndex = 0; echoIndex < ECHO_COUNT; echoIndex += 1) {
    const delaySec = pickInRange(random, 0.03, MAX_ECHO_DELAY_SEC);
    mixInto(samples, birds, { startSec: delaySec, gain: 0.11 * Math.exp(-5 * delaySec) });
  }
  return [samples];
}
