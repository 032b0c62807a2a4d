import fc from "fast-check";
import {
  createTimer,
  getDurationMs,
  getElapsedMs,
  getRemainingMs,
  hasTimerEnded,
  pauseTimer,
  resumeTimer,
  seekTimer,
} from "../../../domain/timers/timer";

const START_MS = Date.parse("2027-01-11T09:00:00.000Z");
const TIMER = createTimer({ kind: "urge", nowMs: START_MS, durationMs: 300_000 });
const OPEN_ENDED_TIMER = createTimer({ kind: "exposure", nowMs: START_MS });

test("createTimer stores the start and the deadline as timestamps", () => {
  expect(TIMER).toMatchObject({
    startedAt: "2027-01-11T09:00:00.000Z",
    deadlineAt: "2027-01-11T09:05:00.000Z",
  });
});

test.each([
  [-5000, 0],
  [139_000, 139_000],
  [900_000, 300_000],
])("getElapsedMs at offset %d ms returns %d", (offsetMs, expectedMs) => {
  expect(getElapsedMs(TIMER, START_MS + offsetMs)).toBe(expectedMs);
});

test.each([
  [299_999, false],
  [300_000, true],
])("hasTimerEnded at offset %d ms returns %s", (offsetMs, expected) => {
  expect(hasTimerEnded(TIMER, START_MS + offsetMs)).toBe(expected);
});

test("a timer with no deadline has not ended after a day", () => {
  expect(hasTimerEnded(OPEN_ENDED_TIMER, START_MS + 86_400_000)).toBe(false);
});

test("a paused timer keeps its remaining time", () => {
  expect(getRemainingMs(pauseTimer(TIMER, START_MS + 60_000), START_MS + 900_000)).toBe(240_000);
});

test("pauseTimer keeps the first pause time", () => {
  const timer = pauseTimer(pauseTimer(TIMER, START_MS + 60_000), START_MS + 90_000);

  expect(timer.pausedAt).toBe("2027-01-11T09:01:00.000Z");
});

test("resumeTimer moves the deadline by the length of the pause", () => {
  const timer = resumeTimer(pauseTimer(TIMER, START_MS + 60_000), START_MS + 180_000);

  expect(timer.deadlineAt).toBe("2027-01-11T09:07:00.000Z");
});

test("seekTimer leaves a paused timer paused at the new position", () => {
  const timer = seekTimer(pauseTimer(TIMER, START_MS), START_MS + 5000, 43_000);

  expect(getElapsedMs(timer, START_MS + 900_000)).toBe(43_000);
});

test("a pause of any length changes neither the elapsed time nor the duration", () => {
  const offsetMs = fc.integer({ min: 0, max: 300_000 });
  const property = fc.property(offsetMs, fc.nat(), (elapsedMs, pauseMs) => {
    const resumeMs = START_MS + elapsedMs + pauseMs;
    const timer = resumeTimer(pauseTimer(TIMER, START_MS + elapsedMs), resumeMs);
    expect([getElapsedMs(timer, resumeMs), getDurationMs(timer)]).toEqual([elapsedMs, 300_000]);
  });

  fc.assert(property, { seed: 1 });
});
