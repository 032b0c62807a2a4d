import { z } from "zod";

export const pinDeviceSettingsShape = { isPinEnabled: z.boolean().default(false) };

export const pinCredentialSchema = z.object({
  salt: z.string().min(1),
  hash: z.string().regex(/^[0-9a-f]{64}$/),
});

export const pinAttemptsSchema = z.object({
  failedAttemptCount: z.int().min(0),
  lockoutRemainingMs: z.number().min(0),
  updatedAtMs: z.number(),
});
