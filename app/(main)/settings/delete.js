import Bell from "lucide-react-native/icons/bell";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Settings from "lucide-react-native/icons/settings";
import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";
import { PointList } from "../../../components/settings/PointList";
import { SettingsPage } from "../../../components/settings/SettingsPage";
import { Button } from "../../../components/ui/Button";
import { Notice } from "../../../components/ui/Notice";
import { useDeleteAllData } from "../../../hooks/settings/useDeleteAllData";

const POINTS = [
  { name: "entries", icon: NotebookPen, tone: "danger" },
  { name: "settings", icon: Settings, tone: "danger" },
  { name: "reminders", icon: Bell, tone: "danger" },
];

export default function DeleteAllScreen() {
  const { t } = useTranslation("settings");
  const { isDeleting, confirmDeleteAll } = useDeleteAllData();
  return (
    <SettingsPage
      title={t("deleteAll.title")}
      heading={t("deleteAll.heading")}
      message={t("deleteAll.message")}
      footer={
        <Button
          variant="danger"
          label={t("deleteAll.title")}
          isBusy={isDeleting}
          onPress={confirmDeleteAll}
        />
      }
    >
      <PointList keyPrefix="settings:deleteAll.points" points={POINTS} />
      <Notice icon={Share} message={t("deleteAll.backupHint")} />
    </SettingsPage>
  );
}
