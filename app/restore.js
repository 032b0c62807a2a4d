import Eye from "lucide-react-native/icons/eye";
import FolderOpen from "lucide-react-native/icons/folder-open";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { BackupPreview } from "../components/backup/BackupPreview";
import { FileChoiceView } from "../components/backup/FileChoiceView";
import { parseBackupFile } from "../dataTransfer/backup/parseBackupFile";
import { useFileImport } from "../hooks/backup/useFileImport";

const POINTS = [
  { name: "find", icon: FolderOpen, tone: "calm" },
  { name: "preview", icon: Eye, tone: "therapy" },
  { name: "whole", icon: ShieldCheck, tone: "progress" },
];

export default function RestoreScreen() {
  const { t } = useTranslation("backup");
  const fileImport = useFileImport(parseBackupFile);
  const { result, fileName, chooseFile } = fileImport;
  if (result)
    return <BackupPreview backup={result} fileName={fileName} onChooseFile={chooseFile} />;
  return (
    <FileChoiceView
      fileImport={fileImport}
      title={t("restore.title")}
      heading={t("restore.heading")}
      message={t("restore.message")}
      points={POINTS.map(({ name, ...point }) => ({
        ...point,
        title: t(`restore.points.${name}.title`),
        message: t(`restore.points.${name}.message`),
      }))}
    />
  );
}
