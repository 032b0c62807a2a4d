import {
  createCoinSource,
  createEarningTransaction,
  EARNING_RULES,
  parseCoinSource,
} from "../domain/rewards/coins";
import { memoizeByIdentity } from "../utils/memoize";
import { removeRecord } from "./changes";

function createCoinChange({ name, id, record }) {
  const transaction = record && createEarningTransaction(name, record);
  return transaction
    ? { name: "coinTransactions", id: transaction.id, record: transaction }
    : removeRecord("coinTransactions", createCoinSource(name, id));
}

/** Returns the ledger changes that make each changed record's coins equal what it now earns. */
export function listCoinChanges(changes) {
  return changes.filter((change) => change.name in EARNING_RULES).map(createCoinChange);
}

/** Returns the changes that repair the ledger of `snapshot` after an interrupted write. */
export function listLedgerRepairs(snapshot) {
  const unmatchedAmountById = new Map();
  for (const transactions of Object.values(snapshot.coinTransactions.partitions)) {
    for (const { id, amount } of transactions) unmatchedAmountById.set(id, amount);
  }

  const repairs = [];
  for (const [name, { getAmount }] of Object.entries(EARNING_RULES)) {
    for (const records of Object.values(snapshot[name].partitions)) {
      for (const record of records) {
        const transactionId = createCoinSource(name, record.id);
        if ((unmatchedAmountById.get(transactionId) ?? 0) !== getAmount(record)) {
          repairs.push(createCoinChange({ name, id: record.id, record }));
        }
        unmatchedAmountById.delete(transactionId);
      }
    }
  }

  const orphanIds = [...unmatchedAmountById.keys()].filter(
    (id) => parseCoinSource(id).collectionName in EARNING_RULES,
  );
  return [...repairs, ...orphanIds.map((id) => removeRecord("coinTransactions", id))];
}

const sumTransactions = memoizeByIdentity((transactions) =>
  transactions.reduce((sum, transaction) => sum + transaction.amount, 0),
);

const sumLedger = memoizeByIdentity(({ partitions }) =>
  Object.values(partitions).reduce((sum, transactions) => sum + sumTransactions(transactions), 0),
);

export function selectCoinBalance(state) {
  return sumLedger(state.coinTransactions);
}
