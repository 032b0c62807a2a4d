import { z } from "zod";
import { createNullableField, nameField, timestampField } from "../fields";

const countryField = z.string().regex(/^[A-Z]{2}$/);

export const crisisSettingsShape = {
  country: createNullableField(countryField),
  isCrisisLookupEnabled: z.boolean().default(true),
  cachedCrisis: createNullableField(
    z.object({
      country: countryField,
      number: nameField,
      label: nameField,
      fetchedAt: timestampField,
    }),
  ),
};
