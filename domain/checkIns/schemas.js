import { z } from "zod";
import { createIntegerField, dateField, idField } from "../fields";

export const checkInSchema = z.object({
  id: idField,
  date: dateField,
  mood: createIntegerField(1, 5),
});
