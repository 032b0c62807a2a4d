import FileUp from "lucide-react-native/icons/file-up";
import Layers from "lucide-react-native/icons/layers";
import ListChecks from "lucide-react-native/icons/list-checks";
import { FileChoiceView } from "../../components/backup/FileChoiceView";
import { LoopImportView } from "../../components/loop/LoopImportView";
import { useLoopFile } from "../../hooks/loop/useLoopImport";

const POINTS = [
  { name: "export", icon: FileUp, tone: "calm" },
  { name: "choose", icon: ListChecks, tone: "progress" },
  { name: "complete", icon: Layers, tone: "bronze" },
];

export default function LoopScreen() {
  const fileImport = useLoopFile();
  if (fileImport.result) return <LoopImportView fileImport={fileImport} />;
  return <FileChoiceView fileImport={fileImport} keyPrefix="loop:" points={POINTS} />;
}
