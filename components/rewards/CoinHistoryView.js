import { useTranslation } from "react-i18next";
import { HISTORY_FILTERS, useCoinHistory } from "../../hooks/rewards/useCoinHistory";
import { NoDataView } from "../ui/NoDataView";
import { RowGroupItem } from "../ui/RowGroup";
import { ListScreenLayout } from "../ui/ScreenLayout";
import { SegmentedControl } from "../ui/SegmentedControl";
import { StackHeader } from "../ui/StackHeader";
import { TransactionRow } from "./TransactionRow";

export function CoinHistoryView() {
  const { t } = useTranslation("rewards");
  const { transactions, filter, setFilter } = useCoinHistory();

  const renderTransaction = ({ item, index }) => (
    <RowGroupItem isFirst={index === 0} isLast={index === transactions.length - 1}>
      <TransactionRow transaction={item} />
    </RowGroupItem>
  );

  return (
    <ListScreenLayout
      header={<StackHeader title={t("history.title")} />}
      data={transactions}
      renderItem={renderTransaction}
      initialNumToRender={12}
      ListEmptyComponent={
        <NoDataView
          title={t("history.emptyTitle")}
          message={t(filter === "spent" ? "history.emptySpent" : "balance.sources")}
        />
      }
    >
      <SegmentedControl
        label={t("history.filterLabel")}
        options={HISTORY_FILTERS.map((value) => ({ value, label: t(`history.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </ListScreenLayout>
  );
}
