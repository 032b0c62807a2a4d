import { createBackupFile } from "../../dataTransfer/backup/createBackupFile";
import { parseBackupFile } from "../../dataTransfer/backup/parseBackupFile";
import { putDocument } from "../../store/changes";
import { saveRecord, selectRecord, selectRecords } from "../../store/records";
import { createTestServices, loadStore, startTestRuntime } from "../support/createTestRuntime";
import { enterText, press, renderApp } from "../support/renderApp";
import { DEMO_DATASET } from "../support/routes";

// Emoji, right-to-left text, markup, a formula and i18next syntax, padded to each limit.
const SAMPLE = '=👩🏽‍🚀 שלום مرحبا <b>"x"</b> & {{count}} $t(back) \\n';
const NAME = SAMPLE.padEnd(80, "é");
const TEXT = `${SAMPLE}\r\n\t${SAMPLE}`.padEnd(2000, "é");

const TEXT_FIELDS_BY_COLLECTION = {
  habits: {
    name: NAME,
    identity: NAME,
    goldText: NAME,
    silverText: NAME,
    bronzeText: NAME,
    anchor: NAME,
    microHabit: NAME,
    location: NAME,
  },
  habitLogs: { note: TEXT },
  thoughtRecords: { situation: TEXT, thought: TEXT, reframe: TEXT, emotionName: NAME },
  ladderItems: { text: TEXT },
  exposures: { prediction: TEXT, outcome: TEXT },
  functionalAnalyses: {
    trigger: TEXT,
    compulsion: TEXT,
    shortTermRelief: TEXT,
    longTermCost: TEXT,
  },
  mealEntries: { note: TEXT },
  medications: { name: NAME, dose: NAME },
  doseLogs: { sideEffects: TEXT },
  pacingEntries: { activity: NAME },
  rewards: { name: NAME },
  reflections: { prompt: TEXT, answer: TEXT },
  customPrompts: { text: TEXT },
};

/** Restores a backup of `runtime` on another phone, relaunches it, and returns its state. */
async function transferThroughBackup({ store, i18n }) {
  const bytes = createBackupFile(store.getState(), { createdAt: store.getTimestamp(), t: i18n.t });
  const services = await createTestServices();
  await (await loadStore(services)).replaceAll(parseBackupFile(bytes));
  return (await loadStore(services)).getState();
}

test.each(Object.entries(TEXT_FIELDS_BY_COLLECTION))(
  "the text of %s returns unchanged from a backup",
  async (name, fields) => {
    const runtime = await startTestRuntime(DEMO_DATASET);
    const [record] = DEMO_DATASET.collections[name];
    await saveRecord(runtime.store, name, { ...record, ...fields });

    expect(selectRecord(await transferThroughBackup(runtime), name, record.id)).toMatchObject(
      fields,
    );
  },
);

test("the text of the relapse plan returns unchanged from a backup", async () => {
  const runtime = await startTestRuntime();
  const fields = {
    green: [TEXT],
    yellowSigns: [TEXT],
    yellowActions: [TEXT],
    redSigns: [TEXT],
    redActions: [TEXT],
    contacts: [{ name: NAME, phoneNumber: "07700 900123" }],
  };
  await runtime.store.commit([
    putDocument("relapsePlan", { ...DEMO_DATASET.relapsePlan, ...fields }),
  ]);

  expect((await transferThroughBackup(runtime)).relapsePlan).toMatchObject(fields);
});

test("text typed into a form returns unchanged from a backup", async () => {
  const runtime = await renderApp({ path: "/habits/new" });
  await press("Start from a template");
  await press(/^Morning walk/);
  await enterText("Habit name", NAME);
  await press("Save habit");

  expect(selectRecords(await transferThroughBackup(runtime), "habits")).toMatchObject([
    { name: NAME },
  ]);
});

test("a translation does not interpret the user's text", async () => {
  const { i18n } = await startTestRuntime();

  expect(i18n.t("habits:delete.title", { name: NAME })).toBe(`Delete “${NAME}”?`);
});
