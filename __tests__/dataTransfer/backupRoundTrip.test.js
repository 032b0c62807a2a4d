import fc from "fast-check";
import { MAX_IMPORT_BYTES } from "../../constants/limits";
import { parseBackupFile } from "../../dataTransfer/backup/parseBackupFile";
import { isBackupDue, restoreBackup } from "../../store/backup";
import { selectCoinBalance } from "../../store/coinLedger";
import { selectRecords } from "../../store/records";
import { updateDeviceSettings } from "../../store/settings";
import versionOneBackup from "../fixtures/backup-version-1.json";
import {
  createBackupBytes,
  createDemoDataset,
  createStoreWithData,
  decodeText,
  encodeText,
  exportBackupBytes,
  readDataset,
} from "../support/backupFiles";
import { createTestServices, loadStore } from "../support/createTestRuntime";
import { createHabitFixture, createHabitLogFixture } from "../support/fixtures";
import { createLockedServices, CREDENTIAL_KEY } from "../support/pin";

const VERSION_ONE_BYTES = encodeText(JSON.stringify(versionOneBackup));

/** Exports `store` and returns a relaunched store on another phone that imported the file. */
async function transferData(store, targetServices) {
  const services = targetServices ?? (await createTestServices());
  await (await loadStore(services)).replaceAll(parseBackupFile(exportBackupBytes(store)));
  return loadStore(services);
}

function createDatasetWithText({ seed, dayCount, text }) {
  const dataset = createDemoDataset({ seed, dayCount });
  const collections = {
    ...dataset.collections,
    habitLogs: dataset.collections.habitLogs.map((log) => ({ ...log, note: text })),
    drafts: [{ id: "habits:new", values: { name: text, reminderTime: null } }],
  };
  return { ...dataset, collections };
}

test("export then import returns equal data for any history and text", async () => {
  const inputs = fc.record({
    seed: fc.integer({ min: 1, max: 1_000_000 }),
    dayCount: fc.integer({ min: 1, max: 130 }),
    text: fc.string({ unit: "binary", maxLength: 60 }),
  });
  const property = fc.asyncProperty(inputs, async (input) => {
    const store = await createStoreWithData(createDatasetWithText(input));
    expect(readDataset(await transferData(store))).toEqual(readDataset(store));
  });
  await fc.assert(property, { seed: 8, numRuns: 20 });
});

test("the data of the round-trip property fills every collection", async () => {
  const store = await createStoreWithData(
    createDatasetWithText({ seed: 1, dayCount: 120, text: "a" }),
  );
  expect(Object.values(readDataset(store).collections)).not.toContainEqual([]);
});

test("the version 1 fixture restores with every record", async () => {
  const store = await createStoreWithData();
  await restoreBackup(store, parseBackupFile(VERSION_ONE_BYTES));
  expect(readDataset(store)).toMatchObject({
    collections: versionOneBackup.collections,
    relapsePlan: versionOneBackup.relapsePlan,
  });
});

test("a coin transaction with its own id does not pay its record twice", async () => {
  const log = createHabitLogFixture({ id: "log" });
  const collections = {
    habits: [createHabitFixture()],
    habitLogs: [log],
    coinTransactions: [{ id: "1", at: log.createdAt, amount: 5, source: "habitLogs:log" }],
  };
  const store = await createStoreWithData();
  await restoreBackup(store, parseBackupFile(createBackupBytes({ collections })));
  expect(selectCoinBalance(store.getState())).toBe(5);
});

describe("an interrupted restore", () => {
  async function restoreWithWriteLimit(writeCount) {
    const services = await createTestServices({ collections: { habits: [createHabitFixture()] } });
    const store = await loadStore(services);
    services.keyValueStorage.remainingWriteCount = writeCount;
    await Promise.allSettled([restoreBackup(store, parseBackupFile(VERSION_ONE_BYTES))]);
    services.keyValueStorage.remainingWriteCount = Infinity;
    return JSON.stringify(readDataset(await loadStore(services)));
  }

  test("leaves the old data or the new, whichever write fails", async () => {
    const writeCounts = Array.from({ length: 60 }, (_, index) => index);
    const outcomes = await Promise.all(writeCounts.map(restoreWithWriteLimit));
    expect([...new Set(outcomes)]).toEqual([
      await restoreWithWriteLimit(0),
      await restoreWithWriteLimit(Infinity),
    ]);
  });
});

describe("the PIN", () => {
  test("is in no backup", async () => {
    const store = await loadStore(await createLockedServices());
    expect(decodeText(exportBackupBytes(store))).not.toMatch(/isPinEnabled|hash|salt/i);
  });

  test("stays off when a backup from a phone with a PIN is restored", async () => {
    const store = await createStoreWithData();
    await updateDeviceSettings(store, { isPinEnabled: true });
    expect((await transferData(store)).getState().deviceSettings.isPinEnabled).toBe(false);
  });

  test("stays as it was when a backup from a phone without one is restored", async () => {
    const services = await createLockedServices();
    const expectedCredential = await services.secureStore.getItem(CREDENTIAL_KEY);
    const store = await transferData(await createStoreWithData(), services);
    expect(store.getState().deviceSettings.isPinEnabled).toBe(true);
    expect(await services.secureStore.getItem(CREDENTIAL_KEY)).toBe(expectedCredential);
  });
});

describe("a backup of damaged storage", () => {
  test.each([
    ["habits", "habitLogs"],
    ["ladderItems", "exposures"],
    ["medications", "doseLogs"],
  ])("with missing %s restores their %s", async (parentName, childName) => {
    const { collections } = createDemoDataset();
    const store = await createStoreWithData({ collections: { ...collections, [parentName]: [] } });
    const restoredStore = await transferData(store);
    expect(selectRecords(restoredStore.getState(), childName)).toEqual(
      selectRecords(store.getState(), childName),
    );
  });

  test("with two logs for one day restores the one that the app shows", async () => {
    const habitLogs = [createHabitLogFixture(), createHabitLogFixture({ id: "last" })];
    const store = await createStoreWithData({
      collections: { habits: [createHabitFixture()], habitLogs },
    });
    const restoredStore = await transferData(store);
    expect(selectRecords(restoredStore.getState(), "habitLogs")).toMatchObject([{ id: "last" }]);
  });
});

describe("a backup near the size limit", () => {
  // A log holds its id once and its coin transaction holds it twice.
  const createStoreWithLongId = (idLength) =>
    createStoreWithData({
      collections: {
        habits: [createHabitFixture()],
        habitLogs: [createHabitLogFixture({ id: "x".repeat(idLength) })],
      },
    });

  test("omits the earned coins, which the restore rebuilds", async () => {
    const store = await createStoreWithLongId(MAX_IMPORT_BYTES / 2.5);
    expect(selectCoinBalance((await transferData(store)).getState())).toBe(5);
  });

  test("is refused when it could not be restored", async () => {
    const store = await createStoreWithLongId(MAX_IMPORT_BYTES);
    expect(() => exportBackupBytes(store)).toThrow("exportTooLarge");
  });
});

test("a time zone that the phone does not know is dropped from a night", () => {
  const [entry] = versionOneBackup.collections.sleepEntries;
  const sleepEntries = [{ ...entry, timeZone: "Mars/Olympus" }];
  const { collections } = parseBackupFile(createBackupBytes({ collections: { sleepEntries } }));
  expect(collections.sleepEntries[0].timeZone).toBeUndefined();
});

test.each([
  [false, "no records", {}],
  [false, "a backup 29 days ago", { settings: { lastBackupAt: "2026-12-13T10:00:00.000Z" } }],
  [true, "a backup 30 days ago", { settings: { lastBackupAt: "2026-12-12T10:00:00.000Z" } }],
  [
    false,
    "no backup and a record of 29 days",
    { collections: { checkIns: [{ id: "1", date: "2026-12-13", mood: 3 }] } },
  ],
  [
    true,
    "no backup and a record of 30 days",
    { collections: { checkIns: [{ id: "1", date: "2026-12-12", mood: 3 }] } },
  ],
])("isBackupDue is %s with %s", async (expected, _, data) => {
  expect(isBackupDue((await createStoreWithData(data)).getState())).toBe(expected);
});
