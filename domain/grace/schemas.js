import { z } from "zod";
import { createNullableField, dateField, idField } from "../fields";

export const FREEZE_REASONS = ["illness", "vacation"];

export const graceFreezeSchema = z
  .object({
    id: idField,
    startDate: dateField,
    endDate: createNullableField(dateField),
    reason: z.enum(FREEZE_REASONS),
  })
  .refine(({ startDate, endDate }) => endDate === null || startDate <= endDate, {
    path: ["endDate"],
    error: "endDate must not be before startDate",
  });
