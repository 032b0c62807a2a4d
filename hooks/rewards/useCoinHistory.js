import { useMemo, useState } from "react";
import { useRecords } from "../useRecords";

const PREDICATES = {
  all: () => true,
  earned: (transaction) => transaction.amount > 0,
  spent: (transaction) => transaction.amount < 0,
};

export const HISTORY_FILTERS = Object.keys(PREDICATES);

export function useCoinHistory() {
  const allTransactions = useRecords("coinTransactions");
  const [filter, setFilter] = useState("all");
  const transactions = useMemo(
    () => allTransactions.filter(PREDICATES[filter]).reverse(),
    [allTransactions, filter],
  );
  return { transactions, filter, setFilter };
}
