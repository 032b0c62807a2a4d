import BellOff from "lucide-react-native/icons/bell-off";
import { useTranslation } from "react-i18next";
import { useNotificationPermission } from "../../hooks/notifications/useNotificationPermission";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";

export function NotificationsOffNotice() {
  const { t } = useTranslation("medications");
  const { permission, requestForReminder, openSystemSettings } = useNotificationPermission();
  if (permission === "granted") return null;
  const isDenied = permission === "denied";
  return (
    <RowGroup>
      <ListRow
        icon={BellOff}
        tone="warning"
        title={t("remindersOff")}
        subtitle={t(
          isDenied ? "notifications:permission.denied" : "notifications:permission.allow",
        )}
        onPress={isDenied ? openSystemSettings : requestForReminder}
      />
    </RowGroup>
  );
}
