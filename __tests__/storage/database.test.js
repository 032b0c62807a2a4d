import { createStandInServices } from "../../dev/createStandInServices";
import { selectCoinBalance } from "../../store/coinLedger";
import { logHabit } from "../../store/habitLogs";
import { selectRecords } from "../../store/records";
import { createTestServices, loadStore } from "../support/createTestRuntime";
import { createHabitFixture, createHabitLogFixture } from "../support/fixtures";

const DECEMBER_LOG = createHabitLogFixture({ date: "2026-12-30" });
const JANUARY_LOG = createHabitLogFixture({ date: "2027-01-05" });

let services;
let storage;

beforeEach(async () => {
  services = await createTestServices({
    collections: { habits: [createHabitFixture()], habitLogs: [DECEMBER_LOG, JANUARY_LOG] },
    settings: { theme: "dark" },
  });
  storage = services.keyValueStorage;
});

const findKey = (part) => [...storage.valueByKey.keys()].find((key) => key.includes(part));
const listLogDates = (store) => selectRecords(store.getState(), "habitLogs").map((log) => log.date);
const logToday = (store) => logHabit(store, { habitId: "walk", tier: "gold" }).saving;

describe("writing", () => {
  test("a log writes only its own month of logs and of coins", async () => {
    const store = await loadStore(services);
    const multiSet = jest.spyOn(storage, "multiSet");

    await logToday(store);

    const writtenKeys = multiSet.mock.calls.flatMap(([pairs]) => pairs.map(([key]) => key));
    expect(writtenKeys).toEqual([
      findKey("habitLogs:2027-01"),
      findKey("coinTransactions:2027-01"),
    ]);
  });

  test("a failed write keeps the entry in memory", async () => {
    const store = await loadStore(services);
    storage.remainingWriteCount = 0;

    expect(await logToday(store)).toBe(false);
    expect(listLogDates(store)).toContain("2027-01-11");
  });

  test("a failed write is retried by the next save", async () => {
    const store = await loadStore(services);
    storage.remainingWriteCount = 0;
    await logToday(store);
    storage.remainingWriteCount = Infinity;

    await logHabit(store, { habitId: "walk", tier: "gold", date: "2026-11-02" }).saving;

    expect(listLogDates(await loadStore(services))).toEqual([
      "2026-11-02",
      "2026-12-30",
      "2027-01-05",
      "2027-01-11",
    ]);
  });

  test("a log whose coin transaction was lost is repaired on load", async () => {
    const store = await loadStore(services);
    storage.remainingWriteCount = 1;
    await logToday(store);
    storage.remainingWriteCount = Infinity;

    expect(selectCoinBalance((await loadStore(services)).getState())).toBe(15);
  });

  test("deleteAll leaves no key", async () => {
    const store = await loadStore(services);

    await store.deleteAll();

    expect([...storage.valueByKey.keys()]).toEqual([]);
  });
});

describe("a corrupt record", () => {
  const CORRUPT_LOG = { ...JANUARY_LOG, id: "corrupt", tier: "platinum" };

  beforeEach(() =>
    storage.valueByKey.set(
      findKey("habitLogs:2027-01"),
      JSON.stringify([CORRUPT_LOG, JANUARY_LOG]),
    ),
  );

  test("costs no other record", async () => {
    expect(listLogDates(await loadStore(services))).toEqual(["2026-12-30", "2027-01-05"]);
  });

  test("is set aside under its own key", async () => {
    await loadStore(services);

    expect(JSON.parse(storage.valueByKey.get(findKey("quarantine"))).rejectedValues).toEqual([
      CORRUPT_LOG,
    ]);
  });

  test("is reported on the first load only", async () => {
    const stores = [await loadStore(services), await loadStore(services)];

    expect(stores.map((store) => store.getState().quarantinedCount)).toEqual([1, 0]);
  });

  test("stays in its value when it cannot be set aside", async () => {
    storage.remainingWriteCount = 0;

    await loadStore(services);

    expect(storage.valueByKey.get(findKey("habitLogs:2027-01"))).toContain("platinum");
  });
});

describe("a corrupt value", () => {
  test("that is not JSON is set aside as text", async () => {
    storage.valueByKey.set(findKey("habitLogs:2026-12"), '[{"id":"cut');

    await loadStore(services);

    expect(JSON.parse(storage.valueByKey.get(findKey("quarantine"))).rejectedValues).toEqual([
      '[{"id":"cut',
    ]);
  });

  test("in one setting keeps the other settings", async () => {
    storage.valueByKey.set(
      findKey(":settings:"),
      JSON.stringify({ theme: "dark", dayStartTime: 4 }),
    );

    expect((await loadStore(services)).getState().settings).toMatchObject({
      theme: "dark",
      dayStartTime: "00:00",
    });
  });

  test("in the manifest costs no record", async () => {
    storage.valueByKey.set("cairnwell:manifest", "{");

    expect(listLogDates(await loadStore(services))).toEqual(["2026-12-30", "2027-01-05"]);
  });
});

describe("a failed read", () => {
  beforeEach(() => storage.unreadableKeys.add(findKey("habitLogs:2027-01")));

  test("is not treated as empty", async () => {
    expect((await loadStore(services)).getState().loadStatus).toBe("partlyUnreadable");
  });

  test("succeeds on a later load", async () => {
    const store = await loadStore(services);
    storage.unreadableKeys.clear();

    await store.load();

    expect(listLogDates(store)).toEqual(["2026-12-30", "2027-01-05"]);
  });

  test("never has its key overwritten or removed after the user continues", async () => {
    const [unreadableKey] = storage.unreadableKeys;
    const storedValue = storage.valueByKey.get(unreadableKey);
    const store = await loadStore(services);

    await store.continueWithReadableData();
    await logToday(store);
    await loadStore(services);

    expect(storage.valueByKey.get(unreadableKey)).toBe(storedValue);
  });

  test("does not block the readable records after the user continues", async () => {
    await (await loadStore(services)).continueWithReadableData();

    expect(listLogDates(await loadStore(services))).toEqual(["2026-12-30"]);
  });
});

describe("a newer format version", () => {
  beforeEach(() =>
    storage.valueByKey.set("cairnwell:manifest", JSON.stringify({ formatVersion: 2 })),
  );

  test("gives loadStatus newerFormat", async () => {
    expect((await loadStore(services)).getState().loadStatus).toBe("newerFormat");
  });

  test("leaves storage untouched", async () => {
    const storedValues = new Map(storage.valueByKey);

    await loadStore(services);

    expect(storage.valueByKey).toEqual(storedValues);
  });
});

test("empty storage loads as a fresh install", async () => {
  expect((await loadStore(createStandInServices())).getState()).toMatchObject({
    loadStatus: "ready",
    isFreshInstall: true,
  });
});
