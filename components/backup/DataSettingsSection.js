import { router } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import HardDriveDownload from "lucide-react-native/icons/hard-drive-download";
import History from "lucide-react-native/icons/history";
import Import from "lucide-react-native/icons/import";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Table from "lucide-react-native/icons/table";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { useSelector } from "../../context/RuntimeContext";
import { shareBackup, shareCsvArchive } from "../../dataTransfer/shareExports";
import { isBackupDue, selectLastBackupDate } from "../../store/backup";
import { ListRow } from "../ui/ListRow";
import { Notice } from "../ui/Notice";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { ExportRow } from "./ExportRow";

export function DataSettingsSection() {
  const { t } = useTranslation("backup");
  const { formatDate } = useFormatters();
  const lastBackupDate = useSelector(selectLastBackupDate);
  const isDue = useSelector(isBackupDue);
  return (
    <Section title={t("sectionTitle")} footnote={t("footnote")}>
      {isDue && <Notice icon={ShieldCheck} message={t("reminder")} />}
      <RowGroup>
        <ExportRow
          icon={HardDriveDownload}
          title={t("create")}
          subtitle={
            lastBackupDate
              ? t("lastCreated", { date: formatDate(lastBackupDate) })
              : t("neverCreated")
          }
          shareExport={shareBackup}
        />
        <ListRow
          icon={History}
          title={t("restore.title")}
          onPress={() => router.navigate("/restore")}
        />
        <ListRow
          icon={FileText}
          title={t("report:rowTitle")}
          subtitle={t("report:rowHint")}
          onPress={() => router.navigate("/report")}
        />
        <ExportRow
          icon={Table}
          title={t("csv:rowTitle")}
          subtitle={t("csv:rowHint")}
          shareExport={shareCsvArchive}
        />
        <ListRow
          icon={Import}
          title={t("loop:title")}
          subtitle={t("loop:rowHint")}
          onPress={() => router.navigate("/loop")}
        />
      </RowGroup>
    </Section>
  );
}
