import { z } from "zod";
import { dateField, timeField } from "../fields";
import { toDayEpochMs } from "../track/dayTimes";
import { doseLogSchema, medicationSchema } from "./schemas";

export const DEFAULT_DOSE_TIME = "08:00";

export const medicationFormSchema = medicationSchema
  .pick({ name: true, dose: true, pillsLeft: true, refillDate: true })
  .extend({
    times: z.array(timeField).refine((times) => new Set(times).size === times.length, {
      params: { messageKey: "medications:errors.duplicateTime" },
    }),
    // pillsLeft when the form first opened. An old draft must not undo the doses taken since.
    initialPillsLeft: medicationSchema.shape.pillsLeft,
  });

export const refillFormSchema = medicationSchema
  .pick({ refillDate: true })
  .extend({ pillCount: z.int().min(1) });

const doseFieldsSchema = doseLogSchema
  .pick({ taken: true, scheduledTime: true, sideEffects: true })
  .extend({ date: dateField, time: timeField });

export function createDoseFormSchema({ dayOptions, getNowMs }) {
  return doseFieldsSchema.refine((values) => toDayEpochMs(values, dayOptions) <= getNowMs(), {
    path: ["time"],
    params: { messageKey: "track:form.futureTime" },
  });
}
