import { z } from "zod";
import { nameField, textField, timestampField } from "../fields";

const itemsField = z.array(textField).default([]);

export const relapsePlanSchema = z.object({
  green: itemsField,
  yellowSigns: itemsField,
  yellowActions: itemsField,
  redSigns: itemsField,
  redActions: itemsField,
  contacts: z.array(z.object({ name: nameField, phoneNumber: nameField })).default([]),
  updatedAt: timestampField,
});
