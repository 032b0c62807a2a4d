import { scoreScreener } from "../../domain/screeners/scoring";

/** A result with 2 for items 1 to 8, which is "moderately severe". */
export function createPhq9Fixture({ date = "2027-01-05", item9 = 0 } = {}) {
  const answers = [2, 2, 2, 2, 2, 2, 2, 2, item9];
  const at = `${date}T10:00:00.000Z`;
  return { id: `phq9-${date}`, type: "PHQ9", answers, ...scoreScreener("PHQ9", answers), at };
}
