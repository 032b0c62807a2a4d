import { UrgeSurfingView } from "../../../components/urges/UrgeSurfingView";

export default function UrgeSurfingScreen() {
  return <UrgeSurfingView />;
}
