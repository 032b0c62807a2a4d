import { createBackupFile } from "../../dataTransfer/backup/createBackupFile";
import { generateDataset } from "../../dev/demoData/generateDataset";
import { BACKUP_COLLECTIONS } from "../../domain/backup/backupFile";
import { createI18n } from "../../runtime/createI18n";
import { selectRecords } from "../../store/records";
import { mapValues } from "../../utils/collections";
import { DEFAULT_NOW } from "./clock";
import { createTestServices, loadStore } from "./createTestRuntime";

export const encodeText = (text) => new TextEncoder().encode(text);
export const decodeText = (bytes) => new TextDecoder().decode(bytes);

/** Returns a dataset with every diary filled for the `dayCount` days before today. */
export function createDemoDataset({ dayCount = 30, seed = 1 } = {}) {
  const nowMs = Date.parse(DEFAULT_NOW);
  return generateDataset({ habitCount: 2, dayCount, seed, nowMs, timeZone: "UTC" });
}

/** Returns the bytes of a version 1 backup with `overrides` for its top-level fields. */
export function createBackupBytes(overrides) {
  const backup = { app: "cairnwell", formatVersion: 1, createdAt: DEFAULT_NOW, collections: {} };
  return encodeText(JSON.stringify({ ...backup, ...overrides }));
}

/** Returns a loaded store. `options` are those of createTestServices. */
export async function createStoreWithData(options) {
  return loadStore(await createTestServices(options));
}

export function exportBackupBytes(store) {
  return createBackupFile(store.getState(), { createdAt: DEFAULT_NOW, t: createI18n("en").t });
}

/** Returns everything in `store` that a backup carries. */
export function readDataset(store) {
  const state = store.getState();
  return {
    collections: mapValues(BACKUP_COLLECTIONS, (_, name) => selectRecords(state, name)),
    relapsePlan: state.relapsePlan,
    settings: state.settings,
  };
}

/** Returns the `{ reason, ...values }` of the TransferError that `parse` throws. */
export function captureFailure(parse) {
  try {
    parse();
  } catch (error) {
    return { reason: error.reason, ...error.values };
  }
  throw new Error("Expected parse to throw a TransferError");
}
