// Each song function returns a list of notes that varies with `random`. A note glides from
// `startHz` to `endHz`, bent by `arcHz` at its midpoint, and is followed by `gapSec` of silence.
import { createSignal, FULL_TURN, pickInRange, SAMPLE_RATE } from "./signal";

function createNotes(random, [minimumCount, maximumCount], createNote) {
  const length = Math.round(pickInRange(random, minimumCount, maximumCount));
  return Array.from({ length }, (_, index) => createNote(index / length, index));
}

export function createWhistleSong(random) {
  const pitchHz = pickInRange(random, 2900, 3500);
  return createNotes(random, [2, 3], (_, index) => {
    const startHz = index === 0 ? pitchHz : pitchHz * 0.84;
    return {
      durationSec: pickInRange(random, 0.26, 0.4),
      gapSec: 0.09,
      startHz,
      endHz: startHz * 0.97,
    };
  });
}

export function createWarbleSong(random) {
  return createNotes(random, [6, 11], () => {
    const startHz = pickInRange(random, 1700, 3100);
    return {
      durationSec: pickInRange(random, 0.07, 0.24),
      gapSec: pickInRange(random, 0.02, 0.1),
      startHz,
      endHz: startHz * pickInRange(random, 0.75, 1.35),
      arcHz: pickInRange(random, -300, 500),
      vibratoHz: random() < 0.3 ? 130 : 0,
      level: pickInRange(random, 0.55, 1),
    };
  });
}

export function createTrillSong(random) {
  const pitchHz = pickInRange(random, 4300, 5200);
  return createNotes(random, [14, 24], (progress) => ({
    durationSec: 0.04,
    gapSec: 0.05 - 0.03 * progress,
    startHz: pitchHz * (1.15 - 0.25 * progress),
    endHz: pitchHz * (0.85 - 0.2 * progress),
    level: 0.25 + 0.4 * Math.sin(Math.PI * progress),
  }));
}

export function createChirpSong(random) {
  const pitchHz = pickInRange(random, 3400, 4400);
  return createNotes(random, [3, 6], () => ({
    durationSec: pickInRange(random, 0.05, 0.08),
    gapSec: pickInRange(random, 0.14, 0.34),
    startHz: pitchHz,
    endHz: pitchHz * pickInRange(random, 1.05, 1.25),
    arcHz: 800,
    level: 0.6,
  }));
}

export function createCooSong(random) {
  const pitchHz = pickInRange(random, 470, 540);
  return createNotes(random, [4, 5], (_, index) => ({
    durationSec: index === 1 ? 0.55 : 0.28,
    gapSec: index === 2 ? 0.35 : 0.12,
    startHz: pitchHz,
    endHz: pitchHz * 0.94,
    arcHz: index === 1 ? 70 : 30,
    level: 0.7,
  }));
}

const VIBRATO_RATE_HZ = 38;
const OVERTONE_LEVEL = 0.06;

// `vibratoHz` is the depth of the frequency modulation.
function synthesizeNote({
  durationSec,
  gapSec,
  startHz,
  endHz,
  arcHz = 0,
  vibratoHz = 0,
  level = 1,
}) {
  let phase = 0;
  return createSignal(durationSec + gapSec, (timeSec) => {
    const progress = timeSec / durationSec;
    if (progress >= 1) return 0;
    const arc = Math.sin(Math.PI * progress);
    const vibrato = vibratoHz * Math.sin(FULL_TURN * VIBRATO_RATE_HZ * timeSec);
    const frequencyHz = startHz + (endHz - startHz) * progress + arcHz * arc + vibrato;
    phase += (FULL_TURN * frequencyHz) / SAMPLE_RATE;
    // An overtone above the Nyquist frequency would alias.
    const overtoneLevel = Math.max(startHz, endHz) + arcHz < SAMPLE_RATE / 4 ? OVERTONE_LEVEL : 0;
    return level * arc ** 1.5 * (Math.sin(phase) + overtoneLevel * Math.sin(2 * phase));
  });
}

export function synthesizeSong(notes) {
  return notes.flatMap((note) => [...synthesizeNote(note)]);
}
