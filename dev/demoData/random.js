import { randomLcg } from "d3-random";

/** Returns seeded random helpers, so the same seed always gives the same data. */
export function createRandom(seed) {
  const next = randomLcg(seed);
  const getInteger = (minimum, maximum) => minimum + Math.floor(next() * (maximum - minimum + 1));
  const getHex = (length) => Array.from({ length }, () => getInteger(0, 15).toString(16)).join("");
  return {
    next,
    getInteger,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
    // As long as a real id, so that stored sizes are realistic.
    createId: () => [8, 4, 4, 4, 12].map(getHex).join("-"),
  };
}

export function roundIntoRange(value, minimum, maximum) {
  return Math.min(Math.max(Math.round(value), minimum), maximum);
}
