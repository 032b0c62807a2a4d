import { PERCENT_BY_TIER } from "../habits/tiers";

const EXERCISE_COINS = 10;
const SELF_REPORT_COINS = 5;

export function computeHabitCoins(coinValue, tier) {
  return Math.ceil((coinValue * PERCENT_BY_TIER[tier]) / 100);
}

/** For each collection that earns coins: what a record's current state earns, and when. */
export const EARNING_RULES = {
  habitLogs: {
    getAmount: (log) => computeHabitCoins(log.coinValue, log.tier),
    getTimestamp: (log) => log.createdAt,
  },
  thoughtRecords: { getAmount: () => EXERCISE_COINS, getTimestamp: (record) => record.at },
  exposures: {
    getAmount: (exposure) => (exposure.endAt ? EXERCISE_COINS : 0),
    getTimestamp: (exposure) => exposure.endAt,
  },
  urgeSessions: { getAmount: () => EXERCISE_COINS, getTimestamp: (session) => session.at },
  screenerResults: { getAmount: () => SELF_REPORT_COINS, getTimestamp: (result) => result.at },
  sleepEntries: {
    getAmount: () => SELF_REPORT_COINS,
    getTimestamp: (entry) => entry.createdAt ?? `${entry.nightOf}T12:00:00.000Z`,
  },
};

export function createCoinSource(collectionName, recordId) {
  return `${collectionName}:${recordId}`;
}

export function parseCoinSource(source) {
  const [collectionName] = source.split(":", 1);
  return { collectionName, recordId: source.slice(collectionName.length + 1) };
}

/** Returns whether the source of `transaction` is a record that earns coins. */
export function isEarningTransaction({ source }) {
  return parseCoinSource(source).collectionName in EARNING_RULES;
}

/**
 * Returns the one transaction that `record` earns, or null when it earns nothing.
 * Its id equals its source, so saving a record again replaces its transaction.
 */
export function createEarningTransaction(collectionName, record) {
  const rule = EARNING_RULES[collectionName];
  const amount = rule.getAmount(record);
  if (amount === 0) return null;
  const source = createCoinSource(collectionName, record.id);
  return { id: source, at: rule.getTimestamp(record), amount, source };
}
