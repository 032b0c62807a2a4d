import { unzipSync } from "fflate";
import Papa from "papaparse";
import { createCsvArchive } from "../../dataTransfer/csv/createCsvArchive";
import { createDemoDataset, createStoreWithData, decodeText } from "../support/backupFiles";
import { createSleepEntryFixture } from "../support/diaryFixtures";
import { createHabitFixture, createHabitLogFixture } from "../support/fixtures";
import { createPhq9Fixture } from "../support/phq9Fixture";

async function exportTables(data) {
  return unzipSync(createCsvArchive((await createStoreWithData(data)).getState()));
}

async function exportRows(name, data) {
  const text = decodeText((await exportTables(data))[`${name}.csv`]);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

function createLogData(note) {
  const habitLogs = [createHabitLogFixture({ note })];
  return { collections: { habits: [createHabitFixture()], habitLogs } };
}

test("the archive has a table for each kind of record, and none for drafts or timers", async () => {
  const fileNames = Object.keys(await exportTables());
  expect(fileNames).toEqual(expect.arrayContaining(["habitLogs.csv", "relapsePlan.csv"]));
  expect(fileNames.join()).not.toMatch(/drafts|timers/);
});

test("a table has a byte-order mark, a header, and the name beside the id", async () => {
  const tables = await exportTables(createLogData("Café"));
  expect(Buffer.from(tables["habitLogs.csv"]).toString()).toBe(
    "\uFEFFid,habitId,habitName,tier,note,date,coinValue,createdAt\r\n" +
      "walk-2027-01-11,walk,Morning walk,gold,Café,2027-01-11,5,2027-01-11T08:00:00.000Z\r\n",
  );
});

test("no cell of the demo data is a stringified object", async () => {
  const tables = await exportTables(createDemoDataset({ dayCount: 120 }));
  expect(Object.values(tables).map(decodeText).join()).not.toMatch(/\[object|undefined|NaN/);
});

test.each(["=1+1", "+49 30", "-2 kg", "@home", "=SUM(A1)\nsecond line"])(
  "the note %j is marked as text",
  async (note) => {
    expect(await exportRows("habitLogs", createLogData(note))).toMatchObject([
      { note: `'${note}` },
    ]);
  },
);

test("quotes, delimiters and line breaks stay inside their cell", async () => {
  const note = 'She said "fine", then;\nleft';
  expect(await exportRows("habitLogs", createLogData(note))).toMatchObject([{ note }]);
});

test("a negative amount stays a number", async () => {
  const coinTransactions = [
    { id: "1", at: "2027-01-10T10:00:00.000Z", amount: -40, source: "rewards:film" },
  ];
  expect(await exportRows("coinTransactions", { collections: { coinTransactions } })).toMatchObject(
    [{ amount: "-40" }],
  );
});

test("a night has its time asleep and efficiency", async () => {
  const collections = { sleepEntries: [createSleepEntryFixture()] };
  expect(await exportRows("sleepEntries", { collections })).toMatchObject([
    { timeInBedMin: "480", totalSleepMin: "420", efficiencyPercent: "87.5" },
  ]);
});

test("in German the cells have semicolons and a decimal comma", async () => {
  const collections = { sleepEntries: [createSleepEntryFixture()] };
  const tables = await exportTables({ collections, settings: { locale: "de" } });
  expect(decodeText(tables["sleepEntries.csv"])).toContain(';480;420;"87,5"');
});

test("a screener result has its band, item 9 and local time", async () => {
  const collections = { screenerResults: [createPhq9Fixture({ item9: 1 })] };
  expect(
    await exportRows("screenerResults", { collections, timeZone: "Pacific/Kiritimati" }),
  ).toMatchObject([
    { band: "moderately severe", item9: "1", localDate: "2027-01-06", localTime: "00:00" },
  ]);
});

test("the relapse plan has one row per item", async () => {
  const relapsePlan = {
    green: ["Walk"],
    contacts: [{ name: "Ana", phoneNumber: "123" }],
    updatedAt: "2027-01-10T10:00:00.000Z",
  };
  expect(await exportRows("relapsePlan", { relapsePlan })).toMatchObject([
    { section: "green", item: "Walk" },
    { section: "contacts", item: "name: Ana, phoneNumber: 123" },
  ]);
});
