import { SCREENERS, scoreScreener } from "../../domain/screeners/scoring";
import { DEFAULT_NOW } from "./clock";

export function createThoughtRecordFixture(overrides) {
  return {
    id: "reply",
    at: DEFAULT_NOW,
    situation: "No reply by evening",
    thought: "They must be angry",
    distortion: "jumpingToConclusions",
    reframe: "People are often slow",
    emotionName: "Anxious",
    emotionBefore: 80,
    emotionAfter: 40,
    ...overrides,
  };
}

/** Returns the answers of `type` that sum to `total`, filling the first items first. */
export function createAnswers(type, total) {
  return Array.from({ length: SCREENERS[type].itemCount }, (_, index) =>
    Math.min(Math.max(total - index * 3, 0), 3),
  );
}

export function createScreenerResultFixture({ type = "PHQ9", total = 7, ...overrides } = {}) {
  const answers = createAnswers(type, total);
  return {
    id: "result",
    type,
    answers,
    ...scoreScreener(type, answers),
    at: DEFAULT_NOW,
    ...overrides,
  };
}

export function createLadderItemFixture(overrides) {
  return {
    id: "lock",
    text: "Lock once",
    anticipatedSuds: 60,
    order: 0,
    done: false,
    ...overrides,
  };
}

/** Returns an exposure that is open, unless `overrides` has an `endAt`. */
export function createExposureFixture(overrides) {
  return {
    id: "exposure",
    ladderItemId: "lock",
    startAt: DEFAULT_NOW,
    endAt: null,
    sudsBefore: 70,
    sudsReadings: [],
    sudsAfter: null,
    targetMinutes: null,
    compulsionMinutes: [],
    ...overrides,
  };
}
