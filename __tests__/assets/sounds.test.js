import { readFileSync } from "node:fs";
import { max, quantile, rootMeanSquare, sum } from "simple-statistics";
import { SOUND_IDS } from "../../domain/sounds/playback";

const SAMPLE_RATE = 22_050;
const HEADER_SIZE = 44;

function readWav(soundId) {
  const file = readFileSync(`assets/sounds/${soundId}.wav`);
  const channelCount = file.readUInt16LE(22);
  const samples = new Int16Array(Uint8Array.from(file.subarray(HEADER_SIZE)).buffer);
  const channels = Array.from({ length: channelCount }, (_, channelIndex) =>
    samples.filter((_sample, index) => index % channelCount === channelIndex),
  );
  return { byteCount: file.length, sampleRate: file.readUInt32LE(24), channels };
}

/** Returns the second difference at each sample, which is large at a click. */
function listCurvatures(samples) {
  return samples
    .slice(2)
    .map((sample, index) => Math.abs(sample - 2 * samples[index + 1] + samples[index]));
}

function measureFundamentalHz(samples) {
  const { sin, cos, hypot, PI } = Math;
  const firstSecond = [...samples.subarray(0, SAMPLE_RATE)];
  const frequenciesHz = Array.from({ length: 21 }, (_, index) => 190 + index);
  const magnitudes = frequenciesHz.map((frequencyHz) => {
    const correlate = (oscillate) =>
      sum(
        firstSecond.map(
          (sample, index) => sample * oscillate((2 * PI * frequencyHz * index) / SAMPLE_RATE),
        ),
      );
    return hypot(correlate(sin), correlate(cos));
  });
  return frequenciesHz[magnitudes.indexOf(max(magnitudes))];
}

const WAVS = Object.fromEntries(SOUND_IDS.map((soundId) => [soundId, readWav(soundId)]));
const CHANNELS = SOUND_IDS.flatMap((soundId) =>
  WAVS[soundId].channels.map((samples, channelIndex) => ({ soundId, channelIndex, samples })),
);

test("the loops total at most 10 MB", () => {
  expect(sum(Object.values(WAVS).map((wav) => wav.byteCount))).toBeLessThanOrEqual(10_000_000);
});

test.each(SOUND_IDS)("%s has a sample rate of 22.05 kHz", (soundId) => {
  expect(WAVS[soundId].sampleRate).toBe(22_050);
});

test("the binaural channels are 196 Hz and 202 Hz", () => {
  expect(WAVS.binaural.channels.map(measureFundamentalHz)).toEqual([196, 202]);
});

describe.each(CHANNELS)("$soundId channel $channelIndex", ({ samples }) => {
  const windowSize = SAMPLE_RATE / 10;
  const lastWindow = [...samples.subarray(-windowSize)];
  const firstWindow = [...samples.subarray(0, windowSize)];

  test("is at least 30 s long", () => {
    expect(samples.length / SAMPLE_RATE).toBeGreaterThanOrEqual(30);
  });

  test("peaks below 90% of full scale", () => {
    expect(Math.max(max(samples), max(samples.map((sample) => -sample)))).toBeLessThan(29_490);
  });

  test("has no jump at the loop point", () => {
    const loopCurvatures = listCurvatures([...lastWindow.slice(-2), ...firstWindow.slice(0, 2)]);
    const nearbyCurvatures = [...listCurvatures(lastWindow), ...listCurvatures(firstWindow)];

    expect(max(loopCurvatures)).toBeLessThanOrEqual(quantile(nearbyCurvatures, 0.999));
  });

  test("changes by less than 3 dB across the loop point", () => {
    const changeDb = 20 * Math.log10(rootMeanSquare(firstWindow) / rootMeanSquare(lastWindow));

    expect(Math.abs(changeDb)).toBeLessThan(3);
  });
});
