import { z } from "zod";
import {
  createNullableField,
  dateField,
  idField,
  nameField,
  optionalNameField,
  optionalTextField,
  timeField,
  timestampField,
} from "../fields";

export const medicationSchema = z.object({
  id: idField,
  name: nameField,
  dose: optionalNameField,
  // Empty for a medication that is taken as needed.
  times: z.array(timeField),
  pillsLeft: createNullableField(z.int().min(0)),
  refillDate: createNullableField(dateField),
  isStopped: z.boolean().default(false),
  // When pillsLeft reached the low-stock threshold. A refill above the threshold clears it.
  lowStockAt: createNullableField(timestampField),
});

export const doseLogSchema = z.object({
  id: idField,
  medicationId: idField,
  at: timestampField,
  taken: z.boolean(),
  sideEffects: optionalTextField,
  scheduledTime: createNullableField(timeField),
  // The calendar date of scheduledTime, which differs from the date of `at` for a late dose.
  scheduledDate: createNullableField(dateField),
  isPillDeducted: z.boolean().default(false),
});
