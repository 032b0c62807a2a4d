import { EARNING_RULES, parseCoinSource } from "../domain/rewards/coins";
import { computeShortfall, createRedemption } from "../domain/rewards/redemption";
import { sortByField } from "../utils/collections";
import { selectCoinBalance } from "./coinLedger";
import { saveRecord, selectRecord } from "./records";

/** Returns the id of the new transaction, or null when the reward is gone or not affordable. */
export function redeemReward(store, rewardId) {
  const state = store.getState();
  const reward = selectRecord(state, "rewards", rewardId);
  if (!reward || computeShortfall(reward, selectCoinBalance(state)) > 0) return null;
  const redemption = createRedemption(reward, { id: store.createId(), at: store.getTimestamp() });
  saveRecord(store, "coinTransactions", redemption);
  return redemption.id;
}

/** Returns the newest `count` transactions, newest first. It reads only the months that it needs. */
export function listRecentTransactions({ coinTransactions: { partitions } }, count) {
  let transactions = [];
  for (const month of Object.keys(partitions).sort().reverse()) {
    if (transactions.length >= count) break;
    transactions = transactions.concat(sortByField(partitions[month], "at").reverse());
  }
  return transactions.slice(0, count);
}

/**
 * Returns `{ kind, name?, tier? }` for the origin of `transaction`. `kind` is "rewards", a
 * collection that earns coins, or "other" for an imported source of another form.
 */
export function selectTransactionOrigin(state, { source, amount, rewardName }) {
  const { collectionName, recordId } = parseCoinSource(source);
  if (amount < 0) {
    return { kind: "rewards", name: rewardName ?? selectRecord(state, "rewards", recordId)?.name };
  }
  if (collectionName === "habitLogs") {
    const log = selectRecord(state, "habitLogs", recordId);
    const name = selectRecord(state, "habits", log?.habitId)?.name;
    return { kind: collectionName, name, tier: log?.tier };
  }
  return { kind: collectionName in EARNING_RULES ? collectionName : "other" };
}
