import {
  getBreathExpansion,
  getBreathingDurationMs,
  getBreathPhase,
} from "../../../domain/breathing/breathCycle";
import { getRelaxationPhase } from "../../../domain/relaxation/steps";
import { getRatingChange, summarizeRatings } from "../../../domain/urges/ratings";
import { getGuidanceId, getWaveIntensity } from "../../../domain/urges/wave";

describe("breathing", () => {
  test.each([
    [1, 55_000],
    [5, 297_000],
    [20, 1_199_000],
  ])("getBreathingDurationMs(%d) returns %d", (minuteCount, expectedMs) => {
    expect(getBreathingDurationMs(minuteCount)).toBe(expectedMs);
  });

  test("every length from 1 to 20 minutes ends on an exhale", () => {
    const lastPhases = Array.from({ length: 20 }, (_, index) =>
      getBreathPhase(getBreathingDurationMs(index + 1) - 1),
    );

    expect(new Set(lastPhases)).toEqual(new Set(["exhale"]));
  });

  test.each([
    [0, 0],
    [2750, 0.5],
    [5500, 1],
    [1_199_000, 0],
  ])("getBreathExpansion(%d) returns %d", (elapsedMs, expectedExpansion) => {
    expect(getBreathExpansion(elapsedMs)).toBeCloseTo(expectedExpansion, 6);
  });
});

describe("muscle relaxation", () => {
  test.each([
    [0, -1, "intro"],
    [8000, 0, "prepare"],
    [17_000, 0, "tense"],
    [23_000, 0, "release"],
    [43_000, 1, "prepare"],
    [463_000, 12, "release"],
  ])("getRelaxationPhase(%d) returns step %d, phase %s", (elapsedMs, stepIndex, name) => {
    expect(getRelaxationPhase(elapsedMs)).toMatchObject({ stepIndex, name });
  });
});

describe("urge surfing", () => {
  test.each([
    [0, 0],
    [150_000, 1],
    [300_000, 0],
  ])("getWaveIntensity(%d) returns %d", (elapsedMs, expectedIntensity) => {
    expect(getWaveIntensity(elapsedMs)).toBeCloseTo(expectedIntensity);
  });

  test.each([
    [0, "arrive"],
    [150_000, "crest"],
    [300_000, "settle"],
  ])("getGuidanceId(%d) returns %s", (elapsedMs, expectedId) => {
    expect(getGuidanceId(elapsedMs)).toBe(expectedId);
  });

  test.each([
    [8, 0, "lower"],
    [4, 4, "same"],
    [0, 2, "higher"],
    [8, null, null],
  ])("getRatingChange from %s to %s returns %s", (urgeStart, urgeEnd, expectedChange) => {
    expect(getRatingChange({ urgeStart, urgeEnd })).toBe(expectedChange);
  });

  test("summarizeRatings returns null when no session has both ratings", () => {
    expect(summarizeRatings([{ urgeStart: 8, urgeEnd: null }])).toBeNull();
  });

  test("summarizeRatings averages only the newest 12 rated sessions", () => {
    const newestSessions = Array(12).fill({ urgeStart: 6, urgeEnd: 2 });

    const summary = summarizeRatings([{ urgeStart: 10, urgeEnd: 10 }, ...newestSessions]);

    expect(summary).toMatchObject({ meanStart: 6, meanEnd: 2 });
  });
});
