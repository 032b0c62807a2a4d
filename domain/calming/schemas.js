import { z } from "zod";
import { MAX_BREATHING_MINUTES, MIN_BREATHING_MINUTES } from "../breathing/breathCycle";
import { createIntegerField, createNullableField, idField, timestampField } from "../fields";

const volumeField = z.number().min(0).max(1).default(0.7);

export const calmingSettingsShape = {
  isVoiceEnabled: z.boolean().default(true),
  isExerciseHapticsEnabled: z.boolean().default(true),
  breathingMinutes: createIntegerField(MIN_BREATHING_MINUTES, MAX_BREATHING_MINUTES).default(5),
  soundVolumes: z
    .object({ ocean: volumeField, forest: volumeField, binaural: volumeField })
    .prefault({}),
};

/** What the closing screen of a timed exercise shows. `sessionId` names an urge session. */
export const exerciseResultSchema = z.object({
  endedAt: timestampField,
  elapsedMs: z.int().min(0),
  sessionId: createNullableField(idField),
});
