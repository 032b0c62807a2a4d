import { z } from "zod";
import { createNullableField, dateField } from "../fields";

export const suggestionSettingsShape = {
  dismissedSuggestionIds: z.array(z.string()).default([]),
  suggestionDismissedDate: createNullableField(dateField),
};
