import FileX from "lucide-react-native/icons/file-x";
import FolderOpen from "lucide-react-native/icons/folder-open";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { PointList } from "../settings/PointList";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { NoDataView } from "../ui/NoDataView";
import { Notice } from "../ui/Notice";
import { ScreenLayout } from "../ui/ScreenLayout";
import { StackHeader } from "../ui/StackHeader";
import { Typography } from "../ui/Typography";
import { FileSummary } from "./FileSummary";

function Rejection({ fileName, errorMessage }) {
  const { t } = useTranslation("backup");
  return (
    <>
      <FileSummary icon={FileX} tone="warning" title={t("rejected")} fileName={fileName} />
      <Card>
        <Typography role="alert" aria-live="polite" tone="textStrong">
          {errorMessage}
        </Typography>
      </Card>
      <Notice tone="progress" icon={ShieldCheck} message={t("unchanged")} />
    </>
  );
}

/**
 * The screen before a valid file is picked: an introduction, or why the last file was rejected.
 * `fileImport` comes from useFileImport. The strings `title`, `heading`, `message` and `points`
 * are read from under `keyPrefix`, and `points` are those of PointList.
 */
export function FileChoiceView({ fileImport, keyPrefix, points }) {
  const { t } = useTranslation("backup");
  const { isChecking, errorMessage, chooseFile } = fileImport;
  const chooseLabel = t(errorMessage ? "chooseAnother" : "chooseFile");
  return (
    <ScreenLayout
      scrollKey={errorMessage}
      header={<StackHeader title={t(`${keyPrefix}title`)} />}
      footer={
        <Button
          icon={FolderOpen}
          label={isChecking ? t("checking") : chooseLabel}
          isBusy={isChecking}
          onPress={chooseFile}
        />
      }
    >
      {errorMessage ? (
        <Rejection {...fileImport} />
      ) : (
        <>
          <NoDataView title={t(`${keyPrefix}heading`)} message={t(`${keyPrefix}message`)} />
          <PointList keyPrefix={`${keyPrefix}points`} points={points} />
        </>
      )}
    </ScreenLayout>
  );
}
