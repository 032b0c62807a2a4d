import { BACKUP_COLLECTIONS } from "../domain/backup/backupFile";
import { isEarningTransaction } from "../domain/rewards/coins";
import { addDays } from "../utils/dates";
import { getLocalDate } from "../utils/times";
import { selectRecordCount, selectRecords } from "./records";

const REMINDER_INTERVAL_DAYS = 30;
// The user did not enter these as records, so a preview does not list them.
const UNLISTED_COLLECTION_NAMES = ["coinTransactions", "drafts"];

// replaceAll gives each earning record a transaction whose id is its source. One for the same
// record under another id would pay it twice.
function omitDuplicateEarnings(transactions) {
  return transactions.filter(
    (transaction) => transaction.id === transaction.source || !isEarningTransaction(transaction),
  );
}

/**
 * Replaces all data with the parsed `backup`, or rejects and changes nothing. The user is in the
 * app afterwards, whatever the file says about onboarding.
 */
export function restoreBackup(store, backup, onProgress) {
  const { createdAt, relapsePlan } = backup;
  const coinTransactions = omitDuplicateEarnings(backup.collections.coinTransactions);
  const collections = { ...backup.collections, coinTransactions };
  const settings = { ...backup.settings, onboarded: true, lastBackupAt: createdAt };
  return store.replaceAll({ collections, relapsePlan, settings }, onProgress);
}

/** Returns `{ name, backupCount, currentCount }` for each kind of record in `backup` or `state`. */
export function compareRecordCounts(state, backup) {
  const collectionCounts = Object.keys(BACKUP_COLLECTIONS)
    .filter((name) => !UNLISTED_COLLECTION_NAMES.includes(name))
    .map((name) => ({
      name,
      backupCount: backup.collections[name].length,
      currentCount: selectRecordCount(state, name),
    }));
  const planCounts = {
    name: "relapsePlan",
    backupCount: backup.relapsePlan ? 1 : 0,
    currentCount: state.relapsePlan ? 1 : 0,
  };
  return [...collectionCounts, planCounts].filter(
    ({ backupCount, currentCount }) => backupCount + currentCount > 0,
  );
}

export function selectLastBackupDate({ settings: { lastBackupAt }, timeZone }) {
  return lastBackupAt && getLocalDate(Date.parse(lastBackupAt), { timeZone });
}

/** Returns whether the last backup, or without one the oldest record, is 30 days old or more. */
export function isBackupDue(state) {
  const cutoffDate = addDays(state.today, -REMINDER_INTERVAL_DAYS);
  const lastBackupDate = selectLastBackupDate(state);
  if (lastBackupDate) return lastBackupDate <= cutoffDate;
  return Object.entries(BACKUP_COLLECTIONS).some(([name, { dateField }]) => {
    const oldestRecord = dateField && selectRecords(state, name)[0];
    return oldestRecord && oldestRecord[dateField] < addDays(cutoffDate, 1);
  });
}
