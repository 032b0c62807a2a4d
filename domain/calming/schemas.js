import { z } from "zod";
import { MAX_BREATHING_MINUTES, MIN_BREATHING_MINUTES } from "../breathing/breathCycle";
import { createIntegerField, createNullableField, idField, timestampField } from "../fields";
import { SENSES } from "../grounding/senses";
import { SLEEP_TIMER_MINUTES } from "../sounds/playback";

const volumeField = z.number().min(0).max(1).default(0.7);

export const calmingSettingsShape = {
  isVoiceEnabled: z.boolean().default(true),
  isExerciseHapticsEnabled: z.boolean().default(true),
  breathingMinutes: createIntegerField(MIN_BREATHING_MINUTES, MAX_BREATHING_MINUTES).default(5),
  soundVolumes: z
    .object({ ocean: volumeField, forest: volumeField, binaural: volumeField })
    .prefault({}),
  // Null plays without an end.
  sleepTimerMinutes: createNullableField(z.literal(SLEEP_TIMER_MINUTES)),
};

/** What the closing screen of a timed exercise shows. `sessionId` names an urge session. */
export const exerciseResultSchema = z.object({
  endedAt: timestampField,
  elapsedMs: z.int().min(0),
  sessionId: createNullableField(idField),
});

export const groundingProgressSchema = z.object({
  // SENSES.length means that the exercise is complete.
  senseIndex: createIntegerField(0, SENSES.length),
  noticedCount: z.int().min(0),
  updatedAt: timestampField,
});
