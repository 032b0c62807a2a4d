import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Hand from "lucide-react-native/icons/hand";
import Headphones from "lucide-react-native/icons/headphones";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import PersonStanding from "lucide-react-native/icons/person-standing";
import Repeat from "lucide-react-native/icons/repeat";
import Shield from "lucide-react-native/icons/shield";
import Signal from "lucide-react-native/icons/signal";
import Waves from "lucide-react-native/icons/waves-horizontal";
import Wind from "lucide-react-native/icons/wind";

/** A tool's `id` is also its route. */
export const TOOL_GROUPS = [
  {
    id: "calm",
    tone: "calm",
    tools: [
      { id: "breathing", icon: Wind },
      { id: "grounding", icon: Hand },
      { id: "urges", icon: Waves },
      { id: "relaxation", icon: PersonStanding },
      { id: "sounds", icon: Headphones, isFullWidth: true },
    ],
  },
  {
    id: "written",
    tone: "therapy",
    tools: [
      { id: "thoughts", icon: MessageSquareText },
      { id: "exposures", icon: Signal },
      { id: "analyses", icon: Repeat },
      { id: "relapse", icon: Shield },
    ],
  },
  {
    id: "checkIn",
    tone: "progress",
    tools: [{ id: "screeners", icon: ClipboardList, isFullWidth: true }],
  },
];
