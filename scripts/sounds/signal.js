// Every signal here is periodic in its own length, so a loop has no seam.
export const SAMPLE_RATE = 22_050;
export const FULL_TURN = 2 * Math.PI;

/** Returns `durationSec` of samples, each `getSample(timeSec, index)`. */
export function createSignal(durationSec, getSample) {
  return Float64Array.from({ length: Math.round(durationSec * SAMPLE_RATE) }, (_, index) =>
    getSample(index / SAMPLE_RATE, index),
  );
}

export function pickInRange(random, minimum, maximum) {
  return minimum + random() * (maximum - minimum);
}

/** Returns `getLevel(timeSec)`, which moves smoothly through `pointCount` random levels in 0 to 1. */
export function createRandomEnvelope(random, durationSec, pointCount) {
  const levels = Array.from({ length: pointCount }, () => random());
  return (timeSec) => {
    const position = (timeSec / durationSec) * pointCount;
    const index = Math.floor(position);
    const weight = (1 - Math.cos(Math.PI * (position - index))) / 2;
    return levels[index % pointCount] * (1 - weight) + levels[(index + 1) % pointCount] * weight;
  };
}

/**
 * Returns white noise through a state-variable filter, normalised to an RMS of 1.
 * `output` is "lowPass" or "bandPass", and `getCutoffHz(timeSec)` may vary.
 */
export function createFilteredNoise(random, { durationSec, output, getCutoffHz, damping = 1.4 }) {
  const noise = createSignal(durationSec, () => 2 * random() - 1);
  let bandState = 0;
  let lowState = 0;

  function filterSample(timeSec, index) {
    const gain = Math.tan((Math.PI * getCutoffHz(timeSec)) / SAMPLE_RATE);
    const bandPass = (bandState + gain * (noise[index] - lowState)) / (1 + gain * (gain + damping));
    const lowPass = lowState + gain * bandPass;
    bandState = 2 * bandPass - bandState;
    lowState = 2 * lowPass - lowState;
    return output === "lowPass" ? lowPass : bandPass;
  }

  // The first pass leaves the filter in the state that the end of the loop produces.
  createSignal(durationSec, filterSample);
  const samples = createSignal(durationSec, filterSample);
  const rms = Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
  return samples.map((sample) => sample / rms);
}

/** Adds `source` times `gain` to `target` from `startSec`, wrapping around the end of `target`. */
export function mixInto(target, source, { startSec, gain }) {
  const startIndex = Math.round(startSec * SAMPLE_RATE);
  source.forEach((sample, index) => {
    target[(startIndex + index) % target.length] += sample * gain;
  });
}
