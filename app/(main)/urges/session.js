import { UrgeSurfingView } from "../../../components/urges/UrgeSurfingView";

// The end notification opens this route, possibly long after the deadline.
export default function UrgeSessionScreen() {
  return <UrgeSurfingView showsOldResult />;
}
