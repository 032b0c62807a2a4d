import { z } from "zod";
import { createIntegerField, idField, nameField, textField, timestampField } from "../fields";

export const DISTORTIONS = [
  "allOrNothing",
  "overgeneralising",
  "mentalFilter",
  "discountingPositive",
  "jumpingToConclusions",
  "magnifying",
  "emotionalReasoning",
  "shouldStatements",
  "labelling",
  "personalising",
];

export const thoughtRecordSchema = z.object({
  id: idField,
  at: timestampField,
  situation: textField,
  thought: textField,
  distortion: z.enum(DISTORTIONS),
  reframe: textField,
  emotionName: nameField,
  emotionBefore: createIntegerField(0, 100),
  emotionAfter: createIntegerField(0, 100),
});

export const thoughtFormSchema = thoughtRecordSchema.omit({ id: true, at: true });

export const thoughtSettingsShape = { hasSeenObsessionNotice: z.boolean().default(false) };
