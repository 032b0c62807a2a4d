import { CoinHistoryView } from "../../../components/rewards/CoinHistoryView";
import { HiddenRewardsView } from "../../../components/rewards/HiddenRewardsView";
import { useSetting } from "../../../hooks/useSetting";

export default function CoinHistoryScreen() {
  return useSetting("areScoresHidden") ? <HiddenRewardsView /> : <CoinHistoryView />;
}
