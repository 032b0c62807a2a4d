import { SAMPLE_RATE } from "./signal";

const HEADER_SIZE = 44;
const BYTES_PER_SAMPLE = 2;
const FULL_SCALE = 32767;
const PCM_FORMAT = 1;

function createHeader(channelCount, dataSize) {
  const header = Buffer.alloc(HEADER_SIZE);
  header.write("RIFF", 0);
  header.writeUInt32LE(HEADER_SIZE - 8 + dataSize, 4);
  header.write("WAVEfmt ", 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(PCM_FORMAT, 20);
  header.writeUInt16LE(channelCount, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * channelCount * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(channelCount * BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write("data", 36);
  header.writeUInt32LE(dataSize, 40);
  return header;
}

function measurePeak(samples) {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** Returns a 16-bit PCM WAV file of `channels`, scaled so that its largest sample is `peakLevel`. */
export function encodeWav(channels, peakLevel) {
  const gain = (peakLevel * FULL_SCALE) / Math.max(...channels.map(measurePeak));
  const data = Buffer.alloc(channels.length * channels[0].length * BYTES_PER_SAMPLE);
  channels.forEach((samples, channelIndex) =>
    samples.forEach((sample, frameIndex) => {
      const offset = (frameIndex * channels.length + channelIndex) * BYTES_PER_SAMPLE;
      data.writeInt16LE(Math.round(sample * gain), offset);
    }),
  );
  return Buffer.concat([createHeader(channels.length, data.length), data]);
}
