import { press } from "./renderApp";

const ANSWER_LABELS = ["Not at all", "Several days", "More than half the days", "Nearly every day"];

/** Selects each of `answers` in turn, and stays on the last item. */
export async function selectAnswers([firstAnswer, ...otherAnswers]) {
  await press(ANSWER_LABELS[firstAnswer], "radio");
  for (const answer of otherAnswers) {
    await press("Continue");
    await press(ANSWER_LABELS[answer], "radio");
  }
}
