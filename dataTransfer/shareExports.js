import { updateSettings } from "../store/settings";
import { createBackupFile } from "./backup/createBackupFile";
import { createCsvArchive } from "./csv/createCsvArchive";
import { createReportHtml } from "./report/createReportHtml";

function createFileName(store, kind, extension) {
  return `cairnwell-${kind}-${store.refreshToday()}.${extension}`;
}

export async function shareBackup({ store, services, i18n }) {
  const createdAt = store.getTimestamp();
  await services.files.shareFile({
    name: createFileName(store, "backup", "json"),
    mimeType: "application/json",
    bytes: createBackupFile(store.getState(), { createdAt, t: i18n.t }),
  });
  await updateSettings(store, { lastBackupAt: createdAt });
}

export function shareCsvArchive({ store, services }) {
  return services.files.shareFile({
    name: createFileName(store, "tables", "zip"),
    mimeType: "application/zip",
    bytes: createCsvArchive(store.getState()),
  });
}

/** `options` are those of reportOptionsSchema. */
export function shareReport({ store, services, i18n }, options) {
  return services.printer.sharePdf({
    name: createFileName(store, "summary", "pdf"),
    html: createReportHtml(store.getState(), { t: i18n.t, ...options }),
  });
}
