import { z } from "zod";
import { dateField, idField, textField, timestampField } from "../fields";

export const reflectionSchema = z.object({
  id: idField,
  date: dateField,
  // The prompt as it was shown, so that an answer outlives a custom prompt or a language change.
  prompt: textField,
  answer: textField,
  createdAt: timestampField,
});

export const customPromptSchema = z.object({ id: idField, text: textField });

export const reflectionFormSchema = reflectionSchema.pick({ prompt: true, answer: true });
export const customPromptFormSchema = customPromptSchema.pick({ text: true });
