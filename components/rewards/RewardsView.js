import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { useRewardsScreen } from "../../hooks/rewards/useRewardsScreen";
import { AdSlot } from "../ads/AdSlot";
import { IconButton } from "../ui/IconButton";
import { ListRow } from "../ui/ListRow";
import { NoDataView } from "../ui/NoDataView";
import { RowGroup } from "../ui/RowGroup";
import { ScreenLayout } from "../ui/ScreenLayout";
import { Section } from "../ui/Section";
import { StackHeader } from "../ui/StackHeader";
import { BalanceCard } from "./BalanceCard";
import { RewardCard } from "./RewardCard";
import { RewardSheet } from "./RewardSheet";
import { TransactionRow } from "./TransactionRow";

export function RewardsView() {
  const { t } = useTranslation("rewards");
  const { balance, rewards, recentTransactions, sheetProps, setSheetProps, requestRedemption } =
    useRewardsScreen();
  const openNewReward = () => setSheetProps({});

  return (
    <ScreenLayout
      header={
        <StackHeader title={t("title")}>
          <IconButton icon={Plus} label={t("add")} onPress={openNewReward} />
        </StackHeader>
      }
    >
      <BalanceCard balance={balance} />
      {rewards.length === 0 ? (
        <NoDataView
          title={t("empty.title")}
          message={t("empty.message")}
          actionLabel={t("empty.action")}
          onAction={openNewReward}
        />
      ) : (
        <Section title={t("yourRewards")}>
          {rewards.map((reward) => (
            <RewardCard
              key={reward.id}
              reward={reward}
              balance={balance}
              onEdit={() => setSheetProps({ reward })}
              onRedeem={() => requestRedemption(reward)}
            />
          ))}
        </Section>
      )}
      {recentTransactions.length > 0 && (
        <Section title={t("history.recent")}>
          <RowGroup>
            {recentTransactions.map((transaction) => (
              <TransactionRow key={transaction.id} transaction={transaction} />
            ))}
            <ListRow
              title={t("history.open")}
              onPress={() => router.navigate("/rewards/history")}
            />
          </RowGroup>
        </Section>
      )}
      <AdSlot />
      {sheetProps && <RewardSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </ScreenLayout>
  );
}
