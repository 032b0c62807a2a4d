import { selectCoinBalance } from "../../store/coinLedger";
import { endFreeze, startFreeze } from "../../store/grace";
import { logHabit, saveHabitLog } from "../../store/habitLogs";
import { updateHabit } from "../../store/habits";
import { deleteRecord, listRecordsInRange, saveRecord, selectRecords } from "../../store/records";
import { DEFAULT_NOW, TODAY } from "../support/clock";
import { createTestServices, loadStore } from "../support/createTestRuntime";
import { createHabitFixture, createHabitLogFixture } from "../support/fixtures";

async function createStore({ collections, ...options } = {}) {
  return loadStore(
    await createTestServices({
      collections: { habits: [createHabitFixture()], ...collections },
      ...options,
    }),
  );
}

const listRecords = (store, name) => selectRecords(store.getState(), name);
const logWalk = (store, tier, date) => logHabit(store, { habitId: "walk", tier, date });

describe("logHabit", () => {
  test("does not downgrade", async () => {
    const store = await createStore();
    logWalk(store, "gold");

    logWalk(store, "bronze");

    expect(listRecords(store, "habitLogs")).toMatchObject([{ tier: "gold" }]);
  });

  test("rejects a future date", async () => {
    const store = await createStore();

    logWalk(store, "gold", "2027-01-12");

    expect(listRecords(store, "habitLogs")).toEqual([]);
  });

  test("logs Monday on Tuesday at 01:30 when the day starts at 04:00", async () => {
    const store = await createStore({
      now: "2027-01-12T01:30:00Z",
      settings: { dayStartTime: "04:00" },
    });

    logWalk(store, "bronze");

    expect(listRecords(store, "habitLogs")).toMatchObject([{ date: "2027-01-11" }]);
  });

  test.each([
    ["spring", "2027-03-27T23:05:00Z", "2027-03-28T21:55:00Z", "2027-03-28"],
    ["autumn", "2027-10-30T22:05:00Z", "2027-10-31T22:55:00Z", "2027-10-31"],
  ])(
    "makes one log from both ends of Berlin's %s clock-change day",
    async (_season, start, end, date) => {
      const store = await createStore({ now: start, timeZone: "Europe/Berlin" });
      logWalk(store, "bronze");

      jest.setSystemTime(new Date(end));
      logWalk(store, "gold");

      expect(listRecords(store, "habitLogs")).toMatchObject([{ date, tier: "gold" }]);
    },
  );
});

describe("coin ledger", () => {
  test("Bronze then Gold totals 5", async () => {
    const store = await createStore();
    logWalk(store, "bronze");

    logWalk(store, "gold");

    expect(selectCoinBalance(store.getState())).toBe(5);
  });

  test("editing a note pays nothing again", async () => {
    const store = await createStore({ collections: { habitLogs: [createHabitLogFixture()] } });

    saveHabitLog(store, { habitId: "walk", date: TODAY, note: "Windy" });

    expect(selectCoinBalance(store.getState())).toBe(5);
  });

  test("a new coinValue does not reprice an existing log", async () => {
    const store = await createStore();
    logWalk(store, "bronze");
    updateHabit(store, "walk", { coinValue: 30 });

    logWalk(store, "gold");

    expect(selectCoinBalance(store.getState())).toBe(5);
  });

  test("deleting a habit reverses its coins, also below zero", async () => {
    const store = await createStore({
      collections: {
        habitLogs: [createHabitLogFixture()],
        coinTransactions: [{ id: "spent", at: DEFAULT_NOW, amount: -4, source: "rewards:film" }],
      },
    });

    deleteRecord(store, "habits", "walk");

    expect(selectCoinBalance(store.getState())).toBe(-4);
  });
});

describe("grace mode", () => {
  test("endFreeze sets endDate to yesterday", async () => {
    const store = await createStore();
    startFreeze(store, { reason: "illness", startDate: "2027-01-05" });

    endFreeze(store);

    expect(listRecords(store, "graceFreezes")).toMatchObject([
      { startDate: "2027-01-05", endDate: "2027-01-10" },
    ]);
  });

  test("endFreeze removes a freeze on its first day", async () => {
    const store = await createStore();
    startFreeze(store, { reason: "illness" });

    endFreeze(store);

    expect(listRecords(store, "graceFreezes")).toEqual([]);
  });

  test("startFreeze does not start a second active freeze", async () => {
    const store = await createStore();
    startFreeze(store, { reason: "illness" });

    startFreeze(store, { reason: "vacation" });

    expect(listRecords(store, "graceFreezes")).toMatchObject([{ reason: "illness" }]);
  });

  test("a backdated freeze starts after the previous one", async () => {
    const graceFreezes = [
      { id: "old", reason: "vacation", startDate: "2027-01-01", endDate: "2027-01-06" },
    ];
    const store = await createStore({ collections: { graceFreezes } });

    startFreeze(store, { reason: "illness", startDate: "2027-01-03" });

    expect(listRecords(store, "graceFreezes")[1].startDate).toBe("2027-01-07");
  });
});

describe("records", () => {
  const createSession = (id, at) => ({ id, at, durationSec: 300 });

  test("saveRecord moves a record whose month changed", async () => {
    const store = await createStore({
      collections: { urgeSessions: [createSession("a", DEFAULT_NOW)] },
    });

    saveRecord(store, "urgeSessions", createSession("a", "2026-12-30T09:00:00.000Z"));

    expect(listRecords(store, "urgeSessions")).toMatchObject([{ at: "2026-12-30T09:00:00.000Z" }]);
  });

  test("listRecordsInRange selects by local date across a UTC month boundary", async () => {
    const urgeSessions = [
      createSession("inside", "2027-01-01T03:00:00.000Z"),
      createSession("outside", "2027-01-01T09:00:00.000Z"),
    ];
    const store = await createStore({
      collections: { urgeSessions },
      timeZone: "America/Los_Angeles",
    });

    const records = listRecordsInRange(store.getState(), "urgeSessions", {
      startDate: "2026-12-01",
      endDate: "2026-12-31",
    });

    expect(records).toMatchObject([{ id: "inside" }]);
  });

  test("deleteRecord removes the drafts of a habit and of its logs", async () => {
    const drafts = ["habits:walk", `habitLogs:walk-${TODAY}`, "habits:new"].map((id) => ({
      id,
      values: {},
    }));
    const store = await createStore({
      collections: { habitLogs: [createHabitLogFixture()], drafts },
    });

    deleteRecord(store, "habits", "walk");

    expect(listRecords(store, "drafts")).toMatchObject([{ id: "habits:new" }]);
  });
});

test("updateHabit ignores a habit that has been deleted", async () => {
  const store = await createStore();
  await deleteRecord(store, "habits", "walk");

  await updateHabit(store, "walk", { archived: false });

  expect(listRecords(store, "habits")).toEqual([]);
});
