import { functionalAnalysisSchema } from "./analyses/schemas";
import { checkInSchema } from "./checkIns/schemas";
import { draftSchema } from "./drafts/schemas";
import { exposureSchema, ladderItemSchema } from "./exposures/schemas";
import { graceFreezeSchema } from "./grace/schemas";
import { habitLogSchema, habitSchema } from "./habits/schemas";
import { mealEntrySchema } from "./meals/schemas";
import { doseLogSchema, medicationSchema } from "./medications/schemas";
import { pacingEntrySchema } from "./pacing/schemas";
import { customPromptSchema, reflectionSchema } from "./reflections/schemas";
import { relapsePlanSchema } from "./relapse/schemas";
import { coinTransactionSchema, rewardSchema } from "./rewards/schemas";
import { screenerResultSchema } from "./screeners/schemas";
import { deviceSettingsSchema, settingsSchema } from "./settings/schemas";
import { sleepEntrySchema } from "./sleep/schemas";
import { thoughtRecordSchema } from "./thoughts/schemas";
import { timerSchema } from "./timers/schemas";
import { urgeSessionSchema } from "./urges/schemas";

/** The version of both the stored data and the backup file. */
export const FORMAT_VERSION = 1;

/**
 * Every list of records. A collection with a `dateField` is stored as one value per month and is
 * listed in that field's order. `parent` names the record that each record refers to.
 * An `isDeviceOnly` collection is in no backup.
 */
export const COLLECTIONS = {
  habits: { schema: habitSchema },
  habitLogs: {
    schema: habitLogSchema,
    dateField: "date",
    parent: { collectionName: "habits", field: "habitId" },
  },
  graceFreezes: { schema: graceFreezeSchema },
  thoughtRecords: { schema: thoughtRecordSchema, dateField: "at" },
  screenerResults: { schema: screenerResultSchema, dateField: "at" },
  urgeSessions: { schema: urgeSessionSchema, dateField: "at" },
  ladderItems: { schema: ladderItemSchema },
  exposures: {
    schema: exposureSchema,
    dateField: "startAt",
    parent: { collectionName: "ladderItems", field: "ladderItemId" },
  },
  functionalAnalyses: { schema: functionalAnalysisSchema, dateField: "at" },
  sleepEntries: { schema: sleepEntrySchema, dateField: "nightOf" },
  mealEntries: { schema: mealEntrySchema, dateField: "at" },
  medications: { schema: medicationSchema },
  doseLogs: {
    schema: doseLogSchema,
    dateField: "at",
    parent: { collectionName: "medications", field: "medicationId" },
  },
  pacingEntries: { schema: pacingEntrySchema, dateField: "date" },
  rewards: { schema: rewardSchema },
  coinTransactions: { schema: coinTransactionSchema, dateField: "at" },
  reflections: { schema: reflectionSchema, dateField: "date" },
  customPrompts: { schema: customPromptSchema },
  checkIns: { schema: checkInSchema, dateField: "date" },
  drafts: { schema: draftSchema },
  timers: { schema: timerSchema, isDeviceOnly: true },
};

/** Every single-value document. */
export const DOCUMENTS = {
  settings: { schema: settingsSchema, defaultValue: settingsSchema.parse({}) },
  deviceSettings: { schema: deviceSettingsSchema, defaultValue: deviceSettingsSchema.parse({}) },
  relapsePlan: { schema: relapsePlanSchema.nullable(), defaultValue: null },
};
