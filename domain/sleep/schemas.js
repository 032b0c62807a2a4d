import { z } from "zod";
import {
  createIntegerField,
  createNullableField,
  dateField,
  idField,
  timeField,
  timestampField,
} from "../fields";

export const sleepEntrySchema = z.object({
  id: idField,
  nightOf: dateField,
  bedTime: timeField,
  lightsOut: timeField,
  latencyMin: z.int().min(0),
  awakenings: z.int().min(0),
  wasoMin: z.int().min(0),
  finalWake: timeField,
  outOfBed: timeField,
  quality: createIntegerField(1, 5),
  // The IANA zone of the night, so that later travel does not change its elapsed minutes.
  timeZone: z.string().optional(),
  createdAt: timestampField.optional(),
});

export const sleepSettingsShape = {
  sleepWakeTime: createNullableField(timeField),
  hasSeenSleepWindowNotice: z.boolean().default(false),
};
