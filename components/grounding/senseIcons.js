import Coffee from "lucide-react-native/icons/coffee";
import Ear from "lucide-react-native/icons/ear";
import Eye from "lucide-react-native/icons/eye";
import Flower from "lucide-react-native/icons/flower-2";
import Hand from "lucide-react-native/icons/hand";

export const SENSE_ICONS = { sight: Eye, touch: Hand, hearing: Ear, smell: Flower, taste: Coffee };
