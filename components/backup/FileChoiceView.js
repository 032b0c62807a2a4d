import FileX from "lucide-react-native/icons/file-x";
import FolderOpen from "lucide-react-native/icons/folder-open";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { FeatureRow } from "../ui/FeatureRow";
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
 * `fileImport` comes from useFileImport. `points` are FeatureRow props.
 */
export function FileChoiceView({ fileImport, title, heading, message, points }) {
  const { t } = useTranslation("backup");
  const { isChecking, errorMessage, chooseFile } = fileImport;
  const chooseLabel = t(errorMessage ? "chooseAnother" : "chooseFile");
  return (
    <ScreenLayout
      scrollKey={errorMessage}
      header={<StackHeader title={title} />}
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
          <NoDataView title={heading} message={message} />
          <Card className="gap-4">
            {points.map((point) => (
              <FeatureRow key={point.title} {...point} />
            ))}
          </Card>
        </>
      )}
    </ScreenLayout>
  );
}
