import { z } from "zod";
import { MINUTES_PER_DAY } from "../../utils/dates";
import { createIntegerField, dateField, idField, nameField } from "../fields";

export const pacingEntrySchema = z.object({
  id: idField,
  date: dateField,
  activity: nameField,
  minutes: createIntegerField(1, MINUTES_PER_DAY),
  effort: createIntegerField(0, 10),
  fatigueAfter: createIntegerField(0, 10),
  pain: createIntegerField(0, 10),
});

export const pacingFormSchema = pacingEntrySchema.omit({ id: true });
