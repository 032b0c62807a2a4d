import Bike from "lucide-react-native/icons/bike";
import BookOpen from "lucide-react-native/icons/book-open";
import Footprints from "lucide-react-native/icons/footprints";
import GlassWater from "lucide-react-native/icons/glass-water";
import Heart from "lucide-react-native/icons/heart";
import House from "lucide-react-native/icons/house";
import ListChecks from "lucide-react-native/icons/list-checks";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Moon from "lucide-react-native/icons/moon";
import Mountain from "lucide-react-native/icons/mountain";
import Music from "lucide-react-native/icons/music";
import PenLine from "lucide-react-native/icons/pen-line";
import PersonStanding from "lucide-react-native/icons/person-standing";
import ShowerHead from "lucide-react-native/icons/shower-head";
import Sprout from "lucide-react-native/icons/sprout";
import Sun from "lucide-react-native/icons/sun";
import Timer from "lucide-react-native/icons/timer";
import Utensils from "lucide-react-native/icons/utensils";
import Waves from "lucide-react-native/icons/waves-horizontal";
import Wind from "lucide-react-native/icons/wind";

/** The icon for each name in HABIT_ICON_NAMES. */
export const HABIT_ICONS = {
  sprout: Sprout,
  footprints: Footprints,
  book: BookOpen,
  message: MessageCircle,
  wind: Wind,
  moon: Moon,
  sun: Sun,
  water: GlassWater,
  pen: PenLine,
  heart: Heart,
  stretch: PersonStanding,
  meal: Utensils,
  checklist: ListChecks,
  timer: Timer,
  home: House,
  waves: Waves,
  music: Music,
  mountain: Mountain,
  bike: Bike,
  shower: ShowerHead,
};
