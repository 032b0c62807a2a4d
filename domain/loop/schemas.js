// Each schema parses one CSV row of strings, keyed by Loop's header in lower-case letters.
import { z } from "zod";
import { dateField } from "../fields";
import { CHECKMARK_VALUES } from "./checkmarks";

// Loop stores days as Unix time.
const EARLIEST_DATE = "1970-01-01";
// "10,000" and "10.000" can each mean ten or ten thousand. Loop itself writes neither.
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2}(,\d{3}|\.\d\d0)$/;

// An empty cell is 0.
const numberCell = z
  .string()
  .refine((text) => !AMBIGUOUS_NUMBER_PATTERN.test(text))
  .transform((text) => Number(text.replace(",", ".")));

const integerCell = numberCell.pipe(z.int().min(0));

// A spreadsheet saves true and false in its own language.
const booleanCell = z.stringbool({
  truthy: ["true", "1", "verdadero", "vrai", "wahr", "verdadeiro"],
  falsy: ["false", "0", "", "falso", "faux", "falsch"],
});

const createWordCell = (words) => z.string().toUpperCase().pipe(z.enum(words));

export const loopHabitRowSchema = z.object({
  position: integerCell.pipe(z.int().min(1)),
  name: z.string().min(1),
  type: createWordCell(["", "YES_NO", "NUMERICAL"]),
  numrepetitions: integerCell,
  interval: integerCell,
  frequencynumerator: integerCell,
  frequencydenominator: integerCell,
  unit: z.string(),
  targettype: createWordCell(["", "AT_LEAST", "AT_MOST"]),
  targetvalue: numberCell.pipe(z.number().min(0)),
  archived: booleanCell,
});

export const loopCheckmarkRowSchema = z.object({
  date: dateField.refine((date) => date >= EARLIEST_DATE),
  value: z.union([
    createWordCell(Object.keys(CHECKMARK_VALUES)).transform((word) => CHECKMARK_VALUES[word]),
    z.string().min(1).pipe(numberCell).pipe(z.int().min(CHECKMARK_VALUES.UNKNOWN)),
  ]),
  notes: z.string(),
});
