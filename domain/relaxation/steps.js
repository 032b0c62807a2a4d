export const MUSCLE_GROUPS = [
  "hands",
  "forearms",
  "upperArms",
  "shoulders",
  "forehead",
  "eyes",
  "jaw",
  "neck",
  "chestAndBack",
  "stomach",
  "hips",
  "thighs",
  "calvesAndFeet",
];

const INTRO_DURATION_MS = 8000;
const PREPARE_DURATION_MS = 9000;
const TENSE_DURATION_MS = 6000;
const RELEASE_DURATION_MS = 20_000;
const STEP_DURATION_MS = PREPARE_DURATION_MS + TENSE_DURATION_MS + RELEASE_DURATION_MS;

export function getStepStartMs(stepIndex) {
  return INTRO_DURATION_MS + stepIndex * STEP_DURATION_MS;
}

export const RELAXATION_DURATION_MS = getStepStartMs(MUSCLE_GROUPS.length);

function listStepPhases(stepIndex) {
  const prepareStartMs = getStepStartMs(stepIndex);
  const tenseStartMs = prepareStartMs + PREPARE_DURATION_MS;
  const releaseStartMs = tenseStartMs + TENSE_DURATION_MS;
  return [
    { stepIndex, name: "prepare", startMs: prepareStartMs, durationMs: PREPARE_DURATION_MS },
    { stepIndex, name: "tense", startMs: tenseStartMs, durationMs: TENSE_DURATION_MS },
    { stepIndex, name: "release", startMs: releaseStartMs, durationMs: RELEASE_DURATION_MS },
  ];
}

const PHASES = [
  { stepIndex: -1, name: "intro", startMs: 0, durationMs: INTRO_DURATION_MS },
  ...MUSCLE_GROUPS.flatMap((_, stepIndex) => listStepPhases(stepIndex)),
];

/** Returns `{ stepIndex, name, startMs, durationMs }`. The intro phase has `stepIndex` -1. */
export function getRelaxationPhase(elapsedMs) {
  return PHASES.findLast((phase) => phase.startMs <= elapsedMs);
}
