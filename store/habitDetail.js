import { computeConsistencyScore, isScoreBuilding } from "../domain/habits/consistencyScore";
import { countResumptions, listDayLevels, listScores } from "../domain/habits/history";
import { countIdentityVotes, getIdentityKey } from "../domain/habits/votes";
import { getMonth } from "../utils/dates";
import { selectHabitHistory } from "./habitHistories";
import { getScoreInput } from "./habits";
import { selectRecords } from "./records";

const HEATMAP_DAY_COUNT = 365;
const SCORE_CHART_DAY_COUNT = 90;

/** The state fields that deriveHabitDetail reads. */
export const HABIT_DETAIL_FIELDS = ["habits", "habitHistories", "graceFreezes", "today"];

function countVotes(state, habit) {
  const votes = countIdentityVotes({
    habits: selectRecords(state, "habits"),
    getTierByDate: (habitId) => selectHabitHistory(state, habitId).tierByDate,
    month: getMonth(state.today),
  });
  return votes.find(({ key }) => key === getIdentityKey(habit.identity))?.voteCount ?? null;
}

/** Returns everything that the detail screen of `habit` shows. voteCount is null with no identity. */
export function deriveHabitDetail(state, habit) {
  const input = getScoreInput(state, habit);
  const { logByDate } = selectHabitHistory(state, habit.id);
  return {
    score: computeConsistencyScore(input),
    isBuilding: isScoreBuilding(input),
    loggedDayCount: logByDate.size,
    resumptionCount: countResumptions(input),
    voteCount: countVotes(state, habit),
    dayLevels: listDayLevels(input, HEATMAP_DAY_COUNT),
    scores: listScores(input, SCORE_CHART_DAY_COUNT),
    logs: [...logByDate.keys()]
      .sort()
      .reverse()
      .map((date) => logByDate.get(date)),
  };
}
