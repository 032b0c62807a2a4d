import { z } from "zod";

export const suggestionSettingsShape = { dismissedSuggestionIds: z.array(z.string()).default([]) };
