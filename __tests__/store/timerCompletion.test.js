import { pauseTimer } from "../../domain/timers/timer";
import { selectCoinBalance } from "../../store/coinLedger";
import { deriveExerciseResult } from "../../store/exerciseResults";
import { selectRecords } from "../../store/records";
import { completeEndedTimers } from "../../store/timerCompletion";
import { selectTimer, startTimer, updateTimer } from "../../store/timers";
import {
  createTestRuntime,
  createTestServices,
  loadStore,
  startTestRuntime,
} from "../support/createTestRuntime";

const URGE_TIMER = { kind: "urge", durationMs: 300_000, details: { urgeStart: 8 } };
const ONE_HOUR_LATER = new Date("2027-01-11T10:00:00.000Z");

async function createStoreWithTimer(timerOptions) {
  const services = await createTestServices();
  const store = await loadStore(services);
  await startTimer(store, timerOptions);
  return { services, store };
}

describe("completeEndedTimers", () => {
  test("saves an ended urge session with the timer's duration", async () => {
    const { services, store } = await createStoreWithTimer(URGE_TIMER);
    jest.setSystemTime(ONE_HOUR_LATER);

    await completeEndedTimers(store);

    expect(selectRecords((await loadStore(services)).getState(), "urgeSessions")).toMatchObject([
      { at: "2027-01-11T09:00:00.000Z", durationSec: 300, urgeStart: 8, urgeEnd: null },
    ]);
  });

  test("pays 10 coins once for overlapping calls", async () => {
    const { store } = await createStoreWithTimer(URGE_TIMER);
    jest.setSystemTime(ONE_HOUR_LATER);

    await Promise.all([completeEndedTimers(store), completeEndedTimers(store)]);

    expect(selectCoinBalance(store.getState())).toBe(10);
  });

  test("keeps a timer 1 ms before its deadline", async () => {
    const { store } = await createStoreWithTimer(URGE_TIMER);
    jest.setSystemTime(new Date("2027-01-11T09:04:59.999Z"));

    await completeEndedTimers(store);

    expect(selectTimer(store.getState(), "urge")).toBeDefined();
  });

  test.each(["breathing", "relaxation"])(
    "replaces an ended %s timer with a result",
    async (kind) => {
      const { store } = await createStoreWithTimer({ kind, durationMs: 55_000 });
      jest.setSystemTime(ONE_HOUR_LATER);

      await completeEndedTimers(store);

      expect(selectTimer(store.getState(), kind)).toBeUndefined();
      expect(deriveExerciseResult(store.getState(), kind)).toEqual({
        endedAt: "2027-01-11T09:00:55.000Z",
        elapsedMs: 55_000,
        sessionId: null,
      });
    },
  );

  test("keeps a paused timer past its original deadline", async () => {
    const { store } = await createStoreWithTimer({ kind: "breathing", durationMs: 55_000 });
    await updateTimer(store, "breathing", pauseTimer);
    jest.setSystemTime(ONE_HOUR_LATER);

    await completeEndedTimers(store);

    expect(selectTimer(store.getState(), "breathing")).toBeDefined();
  });

  test("keeps an exposure timer past its deadline", async () => {
    const { store } = await createStoreWithTimer({ kind: "exposure", durationMs: 60_000 });
    jest.setSystemTime(ONE_HOUR_LATER);

    await completeEndedTimers(store);

    expect(selectTimer(store.getState(), "exposure")).toBeDefined();
  });
});

describe("the runtime completes an ended timer", () => {
  test("at each of two deadlines", async () => {
    const { store } = await startTestRuntime();
    await startTimer(store, { kind: "breathing", durationMs: 55_000 });
    await startTimer(store, URGE_TIMER);

    await jest.advanceTimersByTimeAsync(300_000);

    expect(selectRecords(store.getState(), "timers")).toEqual([]);
  });

  test("on foreground with no JavaScript timer firing", async () => {
    const { services, store } = await startTestRuntime();
    await startTimer(store, URGE_TIMER);
    jest.setSystemTime(ONE_HOUR_LATER);

    services.appState.setStatus("active");

    expect(selectRecords(store.getState(), "urgeSessions")).toHaveLength(1);
  });

  test("after load", async () => {
    const { services } = await createStoreWithTimer(URGE_TIMER);
    jest.setSystemTime(ONE_HOUR_LATER);
    const runtime = createTestRuntime(services);

    await runtime.start();

    expect(selectRecords(runtime.store.getState(), "urgeSessions")).toHaveLength(1);
  });
});
