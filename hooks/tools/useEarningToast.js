import { useTranslation } from "react-i18next";
import { useFeedback } from "../../context/FeedbackContext";
import { useStore } from "../../context/RuntimeContext";
import { createCoinSource } from "../../domain/rewards/coins";
import { selectRecord } from "../../store/records";

/** Returns `showEarningToast(collectionName, id)`, which confirms a save and names its coins. */
export function useEarningToast() {
  const { t } = useTranslation("tools");
  const store = useStore();
  const { showToast } = useFeedback();

  return (collectionName, id) => {
    const state = store.getState();
    const transactionId = createCoinSource(collectionName, id);
    const amount = selectRecord(state, "coinTransactions", transactionId)?.amount;
    const hasVisibleCoins = amount !== undefined && !state.settings.areScoresHidden;
    showToast({ message: hasVisibleCoins ? t("savedWithCoins", { amount }) : t("saved") });
  };
}
