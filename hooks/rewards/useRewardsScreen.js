import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../context/FeedbackContext";
import { useRuntime, useSelector } from "../../context/RuntimeContext";
import { selectCoinBalance } from "../../store/coinLedger";
import { deleteRecord } from "../../store/records";
import { listRecentTransactions, redeemReward } from "../../store/rewards";
import { sortByField } from "../../utils/collections";
import { useDerivedState } from "../useDerivedState";
import { useRecords } from "../useRecords";

const RECENT_TRANSACTION_COUNT = 5;
const TRANSACTION_FIELDS = ["coinTransactions"];

export function useRewardsScreen() {
  const { t } = useTranslation("rewards");
  const { store, services } = useRuntime();
  const { requestConfirmation, showToast } = useFeedback();
  const balance = useSelector(selectCoinBalance);
  const rewards = sortByField(useRecords("rewards"), "cost");
  const recentTransactions = useDerivedState(
    TRANSACTION_FIELDS,
    listRecentTransactions,
    RECENT_TRANSACTION_COUNT,
  );
  // Null while the sheet is closed; `{ reward }` to edit one, and `{}` to add one.
  const [sheetProps, setSheetProps] = useState(null);

  function redeem(reward) {
    const transactionId = redeemReward(store, reward.id);
    if (!transactionId) {
      showToast({ message: t("redeem.blocked"), tone: "warning" });
      return;
    }
    services.haptics.playSuccess();
    showToast({
      message: t("redeem.done"),
      actionLabel: t("common:undo"),
      onAction: () => deleteRecord(store, "coinTransactions", transactionId),
    });
  }

  // The confirmation accepts one answer, so a double tap on either button redeems once.
  function requestRedemption(reward) {
    requestConfirmation({
      title: t("redeem.title", { name: reward.name }),
      message: t("redeem.message", { count: reward.cost, remaining: balance - reward.cost }),
      confirmLabel: t("redeem.action"),
      onConfirm: () => redeem(reward),
    });
  }

  return { balance, rewards, recentTransactions, sheetProps, setSheetProps, requestRedemption };
}
