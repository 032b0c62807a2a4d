import { z } from "zod";
import {
  createIntegerField,
  createNullableField,
  idField,
  optionalTextField,
  textField,
  timestampField,
} from "../fields";

const sudsField = createIntegerField(0, 100);

export const ladderItemSchema = z.object({
  id: idField,
  text: textField,
  anticipatedSuds: sudsField,
  order: z.int(),
  done: z.boolean(),
});

export const exposureSchema = z.object({
  id: idField,
  ladderItemId: idField,
  startAt: timestampField,
  endAt: createNullableField(timestampField),
  sudsBefore: sudsField,
  sudsReadings: z.array(z.object({ minute: z.int().min(0), suds: sudsField })),
  sudsAfter: createNullableField(sudsField),
  targetMinutes: createNullableField(z.int().min(1)),
  prediction: optionalTextField,
  outcome: optionalTextField,
  // Elapsed minutes at which the user reported a compulsion.
  compulsionMinutes: z.array(z.int().min(0)).default([]),
});

export const ladderItemFormSchema = ladderItemSchema.pick({ text: true, anticipatedSuds: true });

export const exposureStartFormSchema = exposureSchema.pick({
  sudsBefore: true,
  prediction: true,
  targetMinutes: true,
});

/** The last rating is optional here, because hours later the user may not remember it. */
export const staleExposureFinishFormSchema = exposureSchema.pick({
  sudsAfter: true,
  outcome: true,
});

export const exposureFinishFormSchema = staleExposureFinishFormSchema.extend({
  sudsAfter: sudsField,
});

export const exposureEditFormSchema = exposureSchema.pick({
  sudsBefore: true,
  sudsReadings: true,
  sudsAfter: true,
  prediction: true,
  outcome: true,
});
