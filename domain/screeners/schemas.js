import { z } from "zod";
import { createIntegerField, idField, timestampField } from "../fields";
import { SCREENERS, scoreScreener } from "./scoring";

export const SCREENER_TYPES = Object.keys(SCREENERS);
export const ANSWER_VALUES = [0, 1, 2, 3];

const answersField = z.array(createIntegerField(ANSWER_VALUES[0], ANSWER_VALUES.at(-1)));

function addScoreIssues(result, context) {
  const { type, answers } = result;
  const { itemCount } = SCREENERS[type];
  if (answers.length !== itemCount) {
    const message = `Invalid answer count ${answers.length} for ${type}; expected ${itemCount}`;
    context.addIssue({ code: "custom", path: ["answers"], message });
    return;
  }
  for (const [field, expected] of Object.entries(scoreScreener(type, answers))) {
    if (result[field] === expected) continue;
    const message = `Invalid ${field} ${result[field]} for these answers; expected ${expected}`;
    context.addIssue({ code: "custom", path: [field], message });
  }
}

export const screenerResultSchema = z
  .object({
    id: idField,
    type: z.enum(SCREENER_TYPES),
    answers: answersField,
    total: createIntegerField(0, 27),
    band: z.enum(SCREENERS.PHQ9.bands.map(({ band }) => band)),
    at: timestampField,
  })
  // An out-of-range answer has no score, so only otherwise valid records are compared.
  .superRefine(addScoreIssues, { when: ({ issues }) => issues.length === 0 });

/** Parses `{ answers }` into the `type`, `answers`, `total` and `band` of a result. */
export function createScreenerFormSchema(type) {
  return z
    .object({ answers: answersField })
    .transform(({ answers }) => ({ type, answers, ...scoreScreener(type, answers) }));
}
