import { z } from "zod";
import {
  createIntegerField,
  createNullableField,
  dateField,
  idField,
  timeField,
  timestampField,
} from "../fields";
import { isSupportedTimeZone } from "./timeZones";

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
  // A backup can name a zone that this phone lacks; the entry then uses the phone's zone.
  timeZone: z.string().refine(isSupportedTimeZone).optional().catch(undefined),
  createdAt: timestampField.optional(),
});

export const sleepSettingsShape = {
  sleepWakeTime: createNullableField(timeField),
  hasSeenSleepWindowNotice: z.boolean().default(false),
};
