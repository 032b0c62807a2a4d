// Each action changes the app and the model in the same way. `session` is
// `{ runtime, model, random, backup }`.
import { createBackupFile } from "../../dataTransfer/backup/createBackupFile";
import { parseBackupFile } from "../../dataTransfer/backup/parseBackupFile";
import { TIERS } from "../../domain/habits/tiers";
import { endFreeze, selectActiveFreeze, startFreeze } from "../../store/grace";
import { logHabit, saveHabitLog, selectHabitLog } from "../../store/habitLogs";
import { deleteRecord, saveRecord, selectRecords } from "../../store/records";
import { redeemReward } from "../../store/rewards";
import { addDays, MS_PER_DAY } from "../../utils/dates";
import { REWARD_COST } from "./Model";

export const HABIT_IDS = ["walk", "read", "rest"];

const getToday = () => new Date().toISOString().slice(0, 10);
const pickRecentDate = (random) => addDays(getToday(), -random.getInteger(0, 70));

/** Returns the records in `store` in the form of Model.values. */
export function readValues(store) {
  const listEntries = (name, toEntry) => selectRecords(store.getState(), name).map(toEntry);
  return new Map([
    ...listEntries("habitLogs", (log) => [`log/${log.habitId}/${log.date}`, log.tier]),
    ...listEntries("thoughtRecords", (record) => [`thought/${record.id}`, record.at]),
    ...listEntries("graceFreezes", (freeze) => [`freeze/${freeze.startDate}`, freeze.endDate]),
    ...listEntries("coinTransactions", ({ id, amount }) => [`redemption/${id}`, amount]).filter(
      ([, amount]) => amount < 0,
    ),
  ]);
}

function tapTier({ runtime, model, random }) {
  const target = {
    habitId: random.pickItem(HABIT_IDS),
    date: pickRecentDate(random),
    tier: random.pickItem(TIERS),
  };
  model.upgradeLog(`log/${target.habitId}/${target.date}`, target.tier);
  return logHabit(runtime.store, target).saving;
}

function tapWidget({ runtime, model, random }) {
  const habitId = random.pickItem(HABIT_IDS);
  model.upgradeLog(`log/${habitId}/${getToday()}`, "bronze");
  return runtime.widgetUpdater.logBronze(habitId);
}

function editLog({ runtime, model, random }) {
  const target = {
    habitId: random.pickItem(HABIT_IDS),
    date: pickRecentDate(random),
    tier: random.pickItem(TIERS),
  };
  model.set(`log/${target.habitId}/${target.date}`, target.tier);
  return saveHabitLog(runtime.store, target);
}

function deleteLog({ runtime: { store }, model, random }) {
  const key = random.pickItem(model.listKeys("log"));
  if (!key) return undefined;
  model.set(key, undefined);
  return deleteRecord(
    store,
    "habitLogs",
    selectHabitLog(store.getState(), ...key.split("/").slice(1)).id,
  );
}

// The few ids repeat, so most saves are edits, and most edits move the record to another month.
function saveThought({ runtime, model, random }) {
  const id = String(random.getInteger(1, 6));
  const at = `${pickRecentDate(random)}T12:00:00.000Z`;
  const texts = { situation: "Text", thought: "Text", reframe: "Text", emotionName: "Text" };
  model.set(`thought/${id}`, at);
  return saveRecord(runtime.store, "thoughtRecords", {
    ...texts,
    id,
    at,
    distortion: "labelling",
    emotionBefore: 80,
    emotionAfter: 40,
  });
}

function deleteThought({ runtime, model, random }) {
  const id = String(random.getInteger(1, 6));
  model.set(`thought/${id}`, undefined);
  return deleteRecord(runtime.store, "thoughtRecords", id);
}

function toggleFreeze({ runtime: { store }, model }) {
  const startDate = selectActiveFreeze(store.getState())?.startDate;
  if (!startDate) {
    model.set(`freeze/${getToday()}`, null);
    return startFreeze(store, { reason: "illness" });
  }
  model.set(`freeze/${startDate}`, startDate === getToday() ? undefined : addDays(getToday(), -1));
  return endFreeze(store);
}

function redeem({ runtime, model }) {
  const isAffordable = model.computeBalance() >= REWARD_COST;
  const transactionId = redeemReward(runtime.store, "reward");
  if (isAffordable) model.set(`redemption/${transactionId}`, -REWARD_COST);
}

function createBackup(session) {
  const { store, i18n } = session.runtime;
  const bytes = createBackupFile(store.getState(), { createdAt: store.getTimestamp(), t: i18n.t });
  session.backup = { bytes, values: new Map(session.model.values) };
}

async function importBackup({ runtime, model, backup }) {
  if (!backup) return;
  const dataset = parseBackupFile(backup.bytes);
  const [{ status }] = await Promise.allSettled([runtime.store.replaceAll(dataset)]);
  if (status === "fulfilled") model.reset(backup.values);
}

function startNextDay() {
  jest.setSystemTime(Date.now() + MS_PER_DAY);
}

export const ACTIONS = [
  tapTier,
  tapTier,
  tapWidget,
  editLog,
  deleteLog,
  saveThought,
  saveThought,
  deleteThought,
  toggleFreeze,
  redeem,
  createBackup,
  importBackup,
  startNextDay,
];
