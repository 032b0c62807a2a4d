import Eye from "lucide-react-native/icons/eye";
import FolderOpen from "lucide-react-native/icons/folder-open";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { BackupContents } from "../components/backup/BackupContents";
import { FileChoiceView } from "../components/backup/FileChoiceView";
import { parseBackupFile } from "../dataTransfer/backup/parseBackupFile";
import { useFileImport } from "../hooks/backup/useFileImport";

const POINTS = [
  { name: "find", icon: FolderOpen, tone: "calm" },
  { name: "preview", icon: Eye, tone: "therapy" },
  { name: "whole", icon: ShieldCheck, tone: "progress" },
];

export default function RestoreScreen() {
  const fileImport = useFileImport(parseBackupFile);
  const { result, fileName, chooseFile } = fileImport;
  if (result)
    return <BackupContents backup={result} fileName={fileName} onChooseFile={chooseFile} />;
  return <FileChoiceView fileImport={fileImport} keyPrefix="backup:restore." points={POINTS} />;
}
