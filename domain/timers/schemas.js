import { z } from "zod";
import { createNullableField, timestampField } from "../fields";

const TIMER_KINDS = ["exposure", "urge", "breathing", "relaxation"];

/** At most one timer of each kind runs, so `id` is the kind. */
export const timerSchema = z.object({
  id: z.enum(TIMER_KINDS),
  startedAt: timestampField,
  // Null for a timer that counts up without an end.
  deadlineAt: createNullableField(timestampField),
  pausedAt: createNullableField(timestampField),
  details: z.record(z.string(), z.json()).default({}),
});
