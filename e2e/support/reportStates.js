const { generateDataset } = require("../../dev/demoData/generateDataset");
const { createCryptoStandIn } = require("../../dev/standIns/crypto");
const { createDeviceLocaleStandIn } = require("../../dev/standIns/deviceLocale");
const { createKeyValueStorageStandIn } = require("../../dev/standIns/keyValueStorage");
const { createAppStore } = require("../../store/createAppStore");

const NOW_MS = Date.parse("2027-01-11T09:00:00.000Z");
const WIDEST_NAME = "W".repeat(80);
const LONG_NAME = "Sehr lange Gewohnheit mit Donaudampfschifffahrtsgesellschaft und vielen Wörtern";
const LONGEST_BAND_RESULT = { answers: Array(9).fill(2), total: 18, band: "moderately severe" };
const LONG_TEXT = `${LONG_NAME} `.repeat(25).trim();

function createDataset(size) {
  return generateDataset({ ...size, nowMs: NOW_MS, timeZone: "UTC" });
}

/** Returns five years of data with 100 habits, 20 medications, and `name` and `text` everywhere. */
function createLargestDataset({ name, text }) {
  const dataset = createDataset({ habitCount: 100, dayCount: 5 * 365 });
  const { habits, ladderItems, thoughtRecords, medications, doseLogs } = dataset.collections;
  const collections = {
    ...dataset.collections,
    habits: habits.map((habit) => ({ ...habit, name })),
    screenerResults: dataset.collections.screenerResults.map((result) =>
      result.type === "PHQ9" ? { ...result, ...LONGEST_BAND_RESULT } : result,
    ),
    ladderItems: ladderItems.map((item) => ({ ...item, text })),
    thoughtRecords: thoughtRecords.map((record) => ({ ...record, thought: text, reframe: text })),
    medications: Array.from({ length: 20 }, (_, index) => ({
      ...medications[0],
      id: `medication-${index + 1}`,
      name,
      dose: name,
    })),
    doseLogs: doseLogs.map((log, index) => ({ ...log, sideEffects: `${text}${index}` })),
  };
  return { ...dataset, collections };
}

const DATASET_FACTORIES = {
  "no data": () => createDataset({ habitCount: 0, dayCount: 0 }),
  "demo data": () => createDataset({ habitCount: 4, dayCount: 240 }),
  "five years with short names": () => createLargestDataset({ name: "Walk", text: "Brief" }),
  "five years with long names": () => createLargestDataset({ name: LONG_NAME, text: LONG_TEXT }),
  "five years with the widest names": () =>
    createLargestDataset({ name: WIDEST_NAME, text: WIDEST_NAME.repeat(24) }),
};

/** Resolves to the app state that holds the dataset `datasetName`, on 11 January 2027. */
async function createReportState(datasetName) {
  const store = createAppStore({
    clock: { getNowMs: () => NOW_MS, getTimeZone: () => "UTC" },
    crypto: createCryptoStandIn(),
    deviceLocale: createDeviceLocaleStandIn(),
    keyValueStorage: createKeyValueStorageStandIn(),
  });
  await store.load();
  await store.replaceAll(DATASET_FACTORIES[datasetName]());
  return store.getState();
}

module.exports = { DATASET_NAMES: Object.keys(DATASET_FACTORIES), WIDEST_NAME, createReportState };
