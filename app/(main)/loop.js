import FileUp from "lucide-react-native/icons/file-up";
import Layers from "lucide-react-native/icons/layers";
import ListChecks from "lucide-react-native/icons/list-checks";
import { useTranslation } from "react-i18next";
import { FileChoiceView } from "../../components/backup/FileChoiceView";
import { LoopImportView } from "../../components/loop/LoopImportView";
import { useLoopFile } from "../../hooks/loop/useLoopImport";

const POINTS = [
  { name: "export", icon: FileUp, tone: "calm" },
  { name: "choose", icon: ListChecks, tone: "progress" },
  { name: "complete", icon: Layers, tone: "bronze" },
];

export default function LoopScreen() {
  const { t } = useTranslation("loop");
  const fileImport = useLoopFile();
  if (fileImport.result) return <LoopImportView fileImport={fileImport} />;
  return (
    <FileChoiceView
      fileImport={fileImport}
      title={t("title")}
      heading={t("heading")}
      message={t("message")}
      points={POINTS.map(({ name, ...point }) => ({
        ...point,
        title: t(`points.${name}.title`),
        message: t(`points.${name}.message`),
      }))}
    />
  );
}
