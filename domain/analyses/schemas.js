import { z } from "zod";
import { createNullableField, idField, textField, timestampField } from "../fields";

/** The text fields of an analysis, in the order of the cycle. */
export const CYCLE_FIELDS = ["trigger", "compulsion", "shortTermRelief", "longTermCost"];

export const analysisFormSchema = z.object({
  trigger: textField,
  compulsion: textField,
  shortTermRelief: textField,
  longTermCost: textField,
});

export const functionalAnalysisSchema = z.object({
  id: idField,
  at: timestampField,
  ...analysisFormSchema.shape,
  // The ladder item that was made from the trigger. That item may have been deleted since.
  ladderItemId: createNullableField(idField),
});
