import { createNullableField, timestampField } from "../fields";

export const backupSettingsShape = { lastBackupAt: createNullableField(timestampField) };
