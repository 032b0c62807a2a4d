import Leaf from "lucide-react-native/icons/leaf";
import Siren from "lucide-react-native/icons/siren";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

export const TIER_APPEARANCE = {
  green: { icon: Leaf, tone: "progress" },
  yellow: { icon: TriangleAlert, tone: "warning" },
  red: { icon: Siren, tone: "danger" },
};
