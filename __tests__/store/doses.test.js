import { createSlotLog, deleteDoseLog, deriveOpenSlots, saveDoseLog } from "../../store/doses";
import { refillMedication, saveMedication } from "../../store/medications";
import { selectRecord } from "../../store/records";
import { updateSettings } from "../../store/settings";
import { DEFAULT_NOW } from "../support/clock";
import { createTestServices, loadStore } from "../support/createTestRuntime";
import { createDoseLogFixture, createMedicationFixture } from "../support/diaryFixtures";

const EARLIER_TIMESTAMP = "2027-01-05T08:00:00.000Z";

async function createStore(medicationFields, { doseLogs = [], ...options } = {}) {
  const collections = { medications: [createMedicationFixture(medicationFields)], doseLogs };
  return loadStore(await createTestServices({ collections, ...options }));
}

const getMedication = (store) => selectRecord(store.getState(), "medications", "sertraline");
const listSlots = (store) => deriveOpenSlots(store.getState(), store.getNowMs());
const summarizeSlots = (store) =>
  listSlots(store).map((slot) => [slot.scheduledDate, slot.scheduledTime, slot.logs.length]);
const takeFirstSlot = (store) =>
  saveDoseLog(store, createSlotLog(store, listSlots(store)[0], true).log);

describe("pill count", () => {
  test.each([
    [9, { pillsLeft: 8, lowStockAt: null }],
    [8, { pillsLeft: 7, lowStockAt: DEFAULT_NOW }],
    [0, { pillsLeft: 0 }],
    [null, { pillsLeft: null, lowStockAt: null }],
  ])("a taken dose at pillsLeft %s gives %j", async (pillsLeft, expectedFields) => {
    const store = await createStore({ pillsLeft });

    await saveDoseLog(store, createDoseLogFixture());

    expect(getMedication(store)).toMatchObject(expectedFields);
  });

  test("a taken dose at pillsLeft 7 keeps lowStockAt", async () => {
    const store = await createStore({ pillsLeft: 7, lowStockAt: EARLIER_TIMESTAMP });

    await saveDoseLog(store, createDoseLogFixture());

    expect(getMedication(store)).toMatchObject({ pillsLeft: 6, lowStockAt: EARLIER_TIMESTAMP });
  });

  test.each([
    ["editing a taken dose", { sideEffects: "Nausea" }, 19],
    ["changing a taken dose to skipped", { taken: false }, 20],
  ])("%s from 20 pills with %j leaves %i", async (_, changes, expectedPillsLeft) => {
    const store = await createStore({ pillsLeft: 20 });
    await saveDoseLog(store, createDoseLogFixture());

    await saveDoseLog(store, createDoseLogFixture(changes));

    expect(getMedication(store).pillsLeft).toBe(expectedPillsLeft);
  });

  test.each([
    ["at once withdraws the refill reminder", 8, { pillsLeft: 8, lowStockAt: null }],
    ["keeps the reminder while the stock is low", 7, { pillsLeft: 7, lowStockAt: DEFAULT_NOW }],
    ["restores nothing when no pill was deducted", 0, { pillsLeft: 0 }],
  ])("deleting a taken dose %s", async (_, pillsLeft, expectedFields) => {
    const store = await createStore({ pillsLeft });
    await saveDoseLog(store, createDoseLogFixture());

    await deleteDoseLog(store, "dose");

    expect(getMedication(store)).toMatchObject(expectedFields);
  });

  test("deleting a taken dose after the refill reminder keeps lowStockAt", async () => {
    const store = await createStore({ pillsLeft: 8 });
    await saveDoseLog(store, createDoseLogFixture());
    jest.setSystemTime(new Date("2027-01-11T09:01:00.000Z"));

    await deleteDoseLog(store, "dose");

    expect(getMedication(store)).toMatchObject({ pillsLeft: 8, lowStockAt: DEFAULT_NOW });
  });

  test.each([
    [5, { pillsLeft: 7, lowStockAt: EARLIER_TIMESTAMP }],
    [6, { pillsLeft: 8, lowStockAt: null }],
  ])("a refill of %i at pillsLeft 2 gives %j", async (pillCount, expectedFields) => {
    const store = await createStore({ pillsLeft: 2, lowStockAt: EARLIER_TIMESTAMP });

    await refillMedication(store, "sertraline", { pillCount, refillDate: null });

    expect(getMedication(store)).toMatchObject(expectedFields);
  });

  test("saveMedication keeps the stored count when the form did not change it", async () => {
    const store = await createStore({ pillsLeft: 12 });
    const values = { name: "Zoloft", times: ["08:00"], pillsLeft: 20, initialPillsLeft: 20 };

    await saveMedication(store, { medicationId: "sertraline", values });

    expect(getMedication(store)).toMatchObject({ name: "Zoloft", pillsLeft: 12 });
  });
});

describe("slots", () => {
  const NIGHT_OPTIONS = { now: "2027-01-11T01:10:00.000Z", settings: { dayStartTime: "04:00" } };

  test("a 23:00 dose marked at 00:30 answers yesterday's slot and leaves tonight's open", async () => {
    const store = await createStore({ times: ["23:00"] }, { now: "2027-01-11T00:30:00.000Z" });

    await takeFirstSlot(store);

    expect(summarizeSlots(store)).toEqual([
      ["2027-01-10", "23:00", 1],
      ["2027-01-11", "23:00", 0],
    ]);
  });

  test("yesterday's 23:00 slot closes at 05:00", async () => {
    const store = await createStore({ times: ["23:00"] }, { now: "2027-01-11T05:00:00.000Z" });

    expect(summarizeSlots(store)).toEqual([["2027-01-11", "23:00", 0]]);
  });

  test("a log at 00:30 without scheduledDate does not answer tonight's 23:00 slot", async () => {
    const log = createDoseLogFixture({ at: "2027-01-11T00:30:00.000Z", scheduledTime: "23:00" });

    const store = await createStore({ times: ["23:00"] }, { doseLogs: [log] });

    expect(summarizeSlots(store)).toEqual([["2027-01-11", "23:00", 0]]);
  });

  test("a log at 23:45 for a 00:00 dose answers the slot that follows it", async () => {
    const log = createDoseLogFixture({ at: "2027-01-10T23:45:00.000Z", scheduledTime: "00:00" });

    const store = await createStore({ times: ["00:00"] }, { doseLogs: [log] });

    expect(summarizeSlots(store)).toEqual([["2027-01-11", "00:00", 1]]);
  });

  test("with dayStartTime 04:00, the 01:00 slot is the last of the day", async () => {
    const store = await createStore({ times: ["01:00", "08:00"] }, NIGHT_OPTIONS);

    expect(summarizeSlots(store)).toEqual([
      ["2027-01-10", "08:00", 0],
      ["2027-01-11", "01:00", 0],
    ]);
  });

  test("a taken 01:00 slot stays answered when dayStartTime changes", async () => {
    const store = await createStore({ times: ["01:00"] }, NIGHT_OPTIONS);
    await takeFirstSlot(store);

    await updateSettings(store, { dayStartTime: "00:00" });

    expect(summarizeSlots(store)).toEqual([["2027-01-11", "01:00", 1]]);
  });
});
