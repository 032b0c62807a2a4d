import { z } from "zod";
import { createNullableField, nameField, timestampField } from "../fields";

export const countryField = z.string().regex(/^[A-Z]{2}$/);

// 3 to 15 digits (the E.164 maximum), optionally after + or *, with single separators between them.
const phoneNumberField = z.string().regex(/^[+*]?\d([ -]?\d){2,14}$/);

/** What CrisisSource.get resolves to. */
export const crisisRecordSchema = z.object({
  country: countryField,
  number: phoneNumberField,
  label: nameField,
});

export const crisisSettingsShape = {
  // Null follows the device's region.
  country: createNullableField(countryField),
  isCrisisLookupEnabled: z.boolean().default(true),
  cachedCrisis: createNullableField(crisisRecordSchema.extend({ fetchedAt: timestampField })),
};
