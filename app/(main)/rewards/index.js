import { HiddenRewardsView } from "../../../components/rewards/HiddenRewardsView";
import { RewardsView } from "../../../components/rewards/RewardsView";
import { useSetting } from "../../../hooks/useSetting";

export default function RewardsScreen() {
  return useSetting("areScoresHidden") ? <HiddenRewardsView /> : <RewardsView />;
}
