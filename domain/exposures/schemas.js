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
