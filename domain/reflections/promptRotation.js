import { PROMPT_IDS_BY_AREA } from "../../constants/reflectionPrompts";
import { sortByField } from "../../utils/collections";
import { toDayNumber } from "../../utils/dates";

const PREFERRED_WEIGHT = 3;
// Multiples of this modulo 1 are evenly spread, so prompts of one area are not adjacent.
const GOLDEN_RATIO_CONJUGATE = (Math.sqrt(5) - 1) / 2;

function listWeightedPrompts({ focusAreas, customPrompts }) {
  const builtInPrompts = Object.entries(PROMPT_IDS_BY_AREA).flatMap(([area, ids]) =>
    ids.map((id) => ({ prompt: { id }, weight: focusAreas.includes(area) ? PREFERRED_WEIGHT : 1 })),
  );
  return [
    ...builtInPrompts,
    ...customPrompts.map((prompt) => ({ prompt, weight: PREFERRED_WEIGHT })),
  ];
}

/**
 * Returns one full cycle of daily prompts, starting with that of `date`. A prompt is `{ id }`, with
 * `text` when it is custom. Custom prompts and those of `focusAreas` occur PREFERRED_WEIGHT times,
 * evenly spaced; every other prompt occurs once.
 */
export function listPromptRotation({ date, focusAreas, customPrompts }) {
  const slots = listWeightedPrompts({ focusAreas, customPrompts }).flatMap(
    ({ prompt, weight }, promptIndex) => {
      const phase = (promptIndex * GOLDEN_RATIO_CONJUGATE) % 1;
      return Array.from({ length: weight }, (_, index) => ({
        prompt,
        position: (index + phase) / weight,
      }));
    },
  );
  const prompts = sortByField(slots, "position").map((slot) => slot.prompt);
  const startIndex = toDayNumber(date) % prompts.length;
  return [...prompts.slice(startIndex), ...prompts.slice(0, startIndex)];
}
