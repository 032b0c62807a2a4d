/** Reads Date.now, so fake timers control it. Assign `timeZone` to simulate travel. */
export function createClockStandIn() {
  const clock = {
    timeZone: "UTC",
    getNowMs: () => Date.now(),
    getTimeZone: () => clock.timeZone,
  };
  return clock;
}
