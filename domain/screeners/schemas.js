import { z } from "zod";
import { createIntegerField, idField, timestampField } from "../fields";
import { SCREENERS } from "./scoring";

export const screenerResultSchema = z.object({
  id: idField,
  type: z.enum(Object.keys(SCREENERS)),
  answers: z.array(createIntegerField(0, 3)),
  total: createIntegerField(0, 27),
  band: z.enum(SCREENERS.PHQ9.bands.map(({ band }) => band)),
  at: timestampField,
});
