import { countIdentityVotes, getIdentityKey } from "../domain/habits/votes";
import { ACTIVITY_COLLECTIONS } from "../domain/insights/activity";
import { SCREENERS } from "../domain/screeners/scoring";
import { groupBy } from "../utils/collections";
import { addDays, addMonths, getMonth } from "../utils/dates";
import { selectHabitHistory } from "./habitHistories";
import { selectActiveHabits } from "./habits";
import { deriveActivityHeatmap, deriveWeeklyReview } from "./insightsActivity";
import { deriveCorrelation } from "./insightsCorrelation";
import { listRecordsInRange, selectRecordCount, selectRecords } from "./records";

const MAX_DISTORTION_COUNT = 4;
const MAX_SCREENER_RESULT_COUNT = 12;

/** The state fields that deriveInsights reads. */
export const INSIGHTS_FIELDS = [
  ...ACTIVITY_COLLECTIONS,
  "habits",
  "habitHistories",
  "graceFreezes",
  "settings",
  "timeZone",
  "today",
];

export const DEFAULT_INSIGHTS_OPTIONS = {
  dayCount: 90,
  xSeriesId: null,
  ySeriesId: null,
  lagDays: 0,
  monthsAgo: 0,
  weeksAgo: 0,
};

function deriveVotes(state, monthsAgo) {
  const month = addMonths(getMonth(state.today), -monthsAgo);
  const activeKeys = selectActiveHabits(state).map((habit) => getIdentityKey(habit.identity));
  const isListed = ({ key, voteCount }) =>
    voteCount > 0 || (monthsAgo === 0 && activeKeys.includes(key));
  const votes = countIdentityVotes({
    habits: selectRecords(state, "habits"),
    getTierByDate: (habitId) => selectHabitHistory(state, habitId).tierByDate,
    month,
  });
  return {
    month,
    hasIdentities: votes.length > 0,
    hasEarlierMonth: Object.entries(state.habitLogs.partitions).some(
      ([logMonth, logs]) => logMonth < month && logs.length > 0,
    ),
    identities: votes.filter(isListed).sort((first, second) => second.voteCount - first.voteCount),
  };
}

function deriveDistortions(state, dayCount) {
  const records = listRecordsInRange(state, "thoughtRecords", {
    startDate: addDays(state.today, 1 - dayCount),
    endDate: state.today,
  });
  const mostFrequent = [...groupBy(records, (record) => record.distortion)]
    .map(([distortion, { length }]) => ({ distortion, count: length }))
    .sort((first, second) => second.count - first.count)
    .slice(0, MAX_DISTORTION_COUNT);
  return { recordCount: records.length, mostFrequent };
}

function listScreenerTrends(state) {
  const resultsByType = groupBy(selectRecords(state, "screenerResults"), (result) => result.type);
  return Object.keys(SCREENERS)
    .filter((type) => resultsByType.has(type))
    .map((type) => ({ type, results: resultsByType.get(type).slice(-MAX_SCREENER_RESULT_COUNT) }));
}

/** Returns everything that the Insights tab shows. `options` override DEFAULT_INSIGHTS_OPTIONS. */
export function deriveInsights(state, options) {
  const { monthsAgo, weeksAgo, ...correlationOptions } = {
    ...DEFAULT_INSIGHTS_OPTIONS,
    ...options,
  };
  return {
    hasRecords: ACTIVITY_COLLECTIONS.some((name) => selectRecordCount(state, name) > 0),
    correlation: deriveCorrelation(state, correlationOptions),
    votes: deriveVotes(state, monthsAgo),
    weeklyReview: deriveWeeklyReview(state, weeksAgo),
    heatmap: deriveActivityHeatmap(state),
    screenerTrends: listScreenerTrends(state),
    distortions: deriveDistortions(state, correlationOptions.dayCount),
  };
}
