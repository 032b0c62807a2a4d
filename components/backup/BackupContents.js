import CircleAlert from "lucide-react-native/icons/circle-alert";
import FileCheck from "lucide-react-native/icons/file-check";
import FolderOpen from "lucide-react-native/icons/folder-open";
import HardDriveDownload from "lucide-react-native/icons/hard-drive-download";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { useSelector } from "../../context/RuntimeContext";
import { shareBackup } from "../../dataTransfer/shareExports";
import { useRestoreConfirmation } from "../../hooks/backup/useRestoreConfirmation";
import { getLocalDate } from "../../utils/times";
import { Button } from "../ui/Button";
import { ListRow } from "../ui/ListRow";
import { Notice } from "../ui/Notice";
import { ProgressBar } from "../ui/ProgressBar";
import { RowGroup } from "../ui/RowGroup";
import { ScreenLayout } from "../ui/ScreenLayout";
import { Section } from "../ui/Section";
import { StackHeader } from "../ui/StackHeader";
import { Typography } from "../ui/Typography";
import { BusyScreen } from "./BusyScreen";
import { ExportRow } from "./ExportRow";
import { FileSummary } from "./FileSummary";

function RecordCounts({ counts, hasCurrentRecords }) {
  const { t } = useTranslation("backup");
  const { formatNumber } = useFormatters();
  return (
    <RowGroup>
      {counts.length === 0 && <ListRow title={t("restore.noEntries")} />}
      {counts.map(({ name, backupCount, currentCount }) => (
        <ListRow
          key={name}
          title={t(`collections.${name}`)}
          subtitle={
            hasCurrentRecords && t("restore.currentCount", { value: formatNumber(currentCount) })
          }
          trailing={
            <Typography variant="heading" tone={backupCount < currentCount ? "warning" : undefined}>
              {formatNumber(backupCount)}
            </Typography>
          }
        />
      ))}
    </RowGroup>
  );
}

export function BackupContents({ backup, fileName, onChooseFile }) {
  const { t } = useTranslation("backup");
  const { formatDate, formatTimestampTime } = useFormatters();
  const timeZone = useSelector((state) => state.timeZone);
  const { counts, status, progress, hasCurrentRecords, requestRestore } =
    useRestoreConfirmation(backup);

  if (status === "restoring" || status === "restored") {
    return (
      <BusyScreen title={t("restore.progress")}>
        <ProgressBar progress={progress} label={t("restore.progress")} />
      </BusyScreen>
    );
  }

  const title = t("restore.createdAt", {
    date: formatDate(getLocalDate(Date.parse(backup.createdAt), { timeZone }), "long"),
    time: formatTimestampTime(backup.createdAt),
  });
  return (
    <ScreenLayout
      header={<StackHeader title={t("restore.title")} />}
      footer={<Button label={t("restore.action")} onPress={requestRestore} />}
    >
      {status === "failed" && (
        <Notice tone="danger" icon={CircleAlert} message={t("restore.failed")} />
      )}
      <FileSummary icon={FileCheck} tone="progress" title={title} fileName={fileName} />
      <Notice tone="warning" icon={TriangleAlert} message={t("restore.replaces")} />
      <RowGroup>
        {hasCurrentRecords && (
          <ExportRow
            icon={HardDriveDownload}
            title={t("restore.saveCurrent")}
            shareExport={shareBackup}
          />
        )}
        <ListRow icon={FolderOpen} title={t("chooseAnother")} onPress={onChooseFile} />
      </RowGroup>
      <Section title={t("restore.contents")}>
        <RecordCounts counts={counts} hasCurrentRecords={hasCurrentRecords} />
      </Section>
    </ScreenLayout>
  );
}
