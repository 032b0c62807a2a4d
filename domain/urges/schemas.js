import { z } from "zod";
import { createIntegerField, createNullableField, idField, timestampField } from "../fields";

export const urgeSessionSchema = z.object({
  id: idField,
  at: timestampField,
  durationSec: z.int().min(0),
  urgeStart: createNullableField(createIntegerField(0, 10)),
  urgeEnd: createNullableField(createIntegerField(0, 10)),
});
