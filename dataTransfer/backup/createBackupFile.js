import { MAX_IMPORT_BYTES } from "../../constants/limits";
import { BACKUP_APP_NAME, BACKUP_COLLECTIONS } from "../../domain/backup/backupFile";
import { repairCollections } from "../../domain/backup/repairCollections";
import { FORMAT_VERSION } from "../../domain/dataModel";
import { isEarningTransaction } from "../../domain/rewards/coins";
import { selectRecords } from "../../store/records";
import { mapValues } from "../../utils/collections";
import { assertWithinSizeLimit } from "../fileChecks";

function encodeBackup(backup) {
  return new TextEncoder().encode(JSON.stringify(backup));
}

// A restore rebuilds these transactions from the records that earned them.
function omitEarnedCoins(backup) {
  const coinTransactions = backup.collections.coinTransactions.filter(
    (transaction) => !isEarningTransaction(transaction),
  );
  return { ...backup, collections: { ...backup.collections, coinTransactions } };
}

/**
 * Returns the backup of `state` as UTF-8 JSON bytes that parseBackupFile accepts, or throws a
 * TransferError if they cannot fit the import limit. `createdAt` is an ISO timestamp.
 */
export function createBackupFile(state, { createdAt, t }) {
  const collections = mapValues(BACKUP_COLLECTIONS, (_, name) => selectRecords(state, name));
  const backup = {
    app: BACKUP_APP_NAME,
    formatVersion: FORMAT_VERSION,
    createdAt,
    collections: repairCollections(collections, { name: t("backup:recoveredName"), createdAt }),
    relapsePlan: state.relapsePlan,
    settings: state.settings,
  };
  const bytes = encodeBackup(backup);
  if (bytes.length <= MAX_IMPORT_BYTES) return bytes;

  const reducedBytes = encodeBackup(omitEarnedCoins(backup));
  assertWithinSizeLimit(reducedBytes.length, "exportTooLarge");
  return reducedBytes;
}
