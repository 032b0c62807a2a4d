import { z } from "zod";
import { idField, textField, timestampField } from "../fields";

export const functionalAnalysisSchema = z.object({
  id: idField,
  at: timestampField,
  trigger: textField,
  compulsion: textField,
  shortTermRelief: textField,
  longTermCost: textField,
});
