import { z } from "zod";
import {
  createIntegerField,
  dateField,
  idField,
  optionalTextField,
  timeField,
  timestampField,
} from "../fields";

export const mealEntrySchema = z.object({
  id: idField,
  at: timestampField,
  kind: z.enum(["meal", "snack"]),
  satietyBefore: createIntegerField(0, 10),
  satietyAfter: createIntegerField(0, 10),
  mood: createIntegerField(1, 5),
  note: optionalTextField,
});

export const mealFormSchema = mealEntrySchema
  .omit({ id: true, at: true })
  .extend({ date: dateField, time: timeField });
