import BellRing from "lucide-react-native/icons/bell-ring";
import Brain from "lucide-react-native/icons/brain";
import ChartNoAxesColumnIncreasing from "lucide-react-native/icons/chart-no-axes-column-increasing";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Footprints from "lucide-react-native/icons/footprints";
import Gauge from "lucide-react-native/icons/gauge";
import Glasses from "lucide-react-native/icons/glasses";
import Hand from "lucide-react-native/icons/hand";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Moon from "lucide-react-native/icons/moon";
import Repeat from "lucide-react-native/icons/repeat";
import Scale from "lucide-react-native/icons/scale";
import Shield from "lucide-react-native/icons/shield";
import Sprout from "lucide-react-native/icons/sprout";
import Utensils from "lucide-react-native/icons/utensils";
import WavesHorizontal from "lucide-react-native/icons/waves-horizontal";
import Wind from "lucide-react-native/icons/wind";

/** Each lesson has the tone of the tool that it explains. */
export const LESSON_APPEARANCE = {
  cbt: { icon: Brain, tone: "therapy" },
  automaticThoughts: { icon: MessageCircle, tone: "therapy" },
  distortions: { icon: Glasses, tone: "therapy" },
  reframing: { icon: Scale, tone: "therapy" },
  activation: { icon: Footprints, tone: "progress" },
  microHabits: { icon: Sprout, tone: "progress" },
  identity: { icon: HeartHandshake, tone: "progress" },
  anxietyCycle: { icon: BellRing, tone: "therapy" },
  panic: { icon: Hand, tone: "calm" },
  breathing: { icon: Wind, tone: "calm" },
  suds: { icon: ChartNoAxesColumnIncreasing, tone: "therapy" },
  erp: { icon: Repeat, tone: "therapy" },
  urgeSurfing: { icon: WavesHorizontal, tone: "calm" },
  sleep: { icon: Moon, tone: "therapy" },
  regularEating: { icon: Utensils, tone: "progress" },
  pacing: { icon: Gauge, tone: "calm" },
  screeners: { icon: ClipboardList, tone: "progress" },
  relapse: { icon: Shield, tone: "therapy" },
};
