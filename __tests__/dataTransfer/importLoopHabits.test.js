import { parseLoopExport } from "../../dataTransfer/loop/parseLoopExport";
import { assignLoopHabitIds, planLoopImport } from "../../dataTransfer/loop/planLoopImport";
import { habitFormSchema } from "../../domain/habits/schemas";
import { updateHabit } from "../../store/habits";
import { importLoopHabits } from "../../store/loop";
import { selectRecords } from "../../store/records";
import { createStoreWithData, readDataset } from "../support/backupFiles";
import { createHabitFixture, createHabitLogFixture } from "../support/fixtures";
import { createLoopZip, LOOP_TABLES } from "../support/loopFiles";
import { synchronousCrypto } from "../support/pin";

const STRETCH_PATH = "001 Stretch/Checkmarks.csv";

const listRecords = (store, name) => selectRecords(store.getState(), name);

async function importTables(store, tables) {
  const { habits } = parseLoopExport(createLoopZip({ ...LOOP_TABLES, ...tables }));
  const loopHabits = await assignLoopHabitIds(habits, synchronousCrypto.computeSha256);
  const valuesById = Object.fromEntries(
    loopHabits.map(({ id, name }) => [id, habitFormSchema.parse(createHabitFixture({ name }))]),
  );
  const plans = planLoopImport(store.getState(), loopHabits);
  await importLoopHabits(store, { plans, valuesById });
  return plans;
}

async function createImportedStore(tables) {
  const store = await createStoreWithData();
  await importTables(store, tables);
  return store;
}

test("each habit starts on its first log, in Loop's order", async () => {
  expect(listRecords(await createImportedStore(), "habits")).toMatchObject([
    { name: "Stretch", startDate: "2027-01-04", order: 0 },
    { name: "Run", startDate: "2027-01-03", order: 1 },
    { name: "Journal", startDate: "2026-06-01", order: 2 },
  ]);
});

test("an archived habit stays archived and is scheduled until its last log", async () => {
  expect(listRecords(await createImportedStore(), "habits")[2]).toMatchObject({
    archived: true,
    scheduleHistory: [{ untilDate: "2026-06-01" }],
  });
});

test("imported days earn no coins", async () => {
  expect(listRecords(await createImportedStore(), "coinTransactions")).toEqual([]);
});

test("a second import adds nothing, also after a rename", async () => {
  const store = await createImportedStore();
  await updateHabit(store, listRecords(store, "habits")[0].id, { name: "Yoga" });
  const expectedDataset = readDataset(store);
  await importTables(store);
  expect(readDataset(store)).toEqual(expectedDataset);
});

test("a later export adds only its new day", async () => {
  const store = await createImportedStore();
  await importTables(store, { [STRETCH_PATH]: `${LOOP_TABLES[STRETCH_PATH]}\n2027-01-10,2,` });
  expect(listRecords(store, "habitLogs")).toHaveLength(7);
});

test("a habit of the same name receives the days and keeps its own log", async () => {
  const store = await createStoreWithData({
    collections: {
      habits: [createHabitFixture({ name: "stretch" })],
      habitLogs: [createHabitLogFixture({ date: "2027-01-08", tier: "bronze" })],
    },
  });
  await importTables(store);
  expect([...store.getState().habitHistories.get("walk").tierByDate]).toEqual([
    ["2027-01-08", "bronze"],
    ["2027-01-04", "gold"],
  ]);
});

test("two Loop habits with one name stay separate", async () => {
  const habitsText = LOOP_TABLES["Habits.csv"].replace("Run", "Stretch");
  const store = await createImportedStore({ "Habits.csv": habitsText });
  expect(listRecords(store, "habits")).toHaveLength(3);
});

test("a day after today is counted and not imported", async () => {
  const [plan] = await importTables(await createStoreWithData(), {
    [STRETCH_PATH]: "2027-01-12,2",
  });
  expect(plan).toMatchObject({ newLogs: [], futureDayCount: 1 });
});

test("a note over the limit is counted for the preview", async () => {
  const [plan] = await importTables(await createStoreWithData(), {
    [STRETCH_PATH]: `2027-01-10,2,${"a".repeat(2001)}`,
  });
  expect(plan.shortenedNoteCount).toBe(1);
});
