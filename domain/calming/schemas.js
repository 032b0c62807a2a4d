import { z } from "zod";

export const calmingSettingsShape = {
  isVoiceEnabled: z.boolean().default(true),
  isExerciseHapticsEnabled: z.boolean().default(true),
};
