import { groupBy } from "../../utils/collections";
import { listMonthDates } from "../../utils/dates";

/** Identities that differ only in case or spacing have the same key. */
export function getIdentityKey(identity) {
  return identity.normalize("NFC").replace(/\s+/g, "").toLowerCase();
}

/** Returns `{ key, identity, voteCount }` for each identity in `habits`, for the YYYY-MM `month`. */
export function countIdentityVotes({ habits, getTierByDate, month }) {
  const dates = listMonthDates(month);
  const countLogs = (habit) => dates.filter((date) => getTierByDate(habit.id).has(date)).length;
  const habitsByKey = groupBy(
    habits.filter((habit) => habit.identity),
    (habit) => getIdentityKey(habit.identity),
  );
  return [...habitsByKey].map(([key, identityHabits]) => ({
    key,
    identity: identityHabits[0].identity,
    voteCount: identityHabits.reduce((sum, habit) => sum + countLogs(habit), 0),
  }));
}
