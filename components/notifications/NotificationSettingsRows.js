import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useTranslation } from "react-i18next";
import { useNotificationSettings } from "../../hooks/notifications/useNotificationSettings";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { SwitchRow } from "../ui/SwitchRow";

/** The settings that apply once notifications are allowed: habit names and exact alarms. */
export function NotificationSettingsRows() {
  const { t } = useTranslation("notifications");
  const { isGranted, isPinEnabled, habitNames, hasExactAlarmSetting, openExactAlarmSettings } =
    useNotificationSettings();
  if (!isGranted) return null;

  return (
    <RowGroup>
      {isPinEnabled ? (
        <ListRow icon={EyeOff} title={t("habitNames.title")} subtitle={t("habitNames.withPin")} />
      ) : (
        <SwitchRow
          icon={Eye}
          title={t("habitNames.title")}
          subtitle={t("habitNames.hint")}
          isOn={habitNames.value}
          onChange={habitNames.onChange}
        />
      )}
      {hasExactAlarmSetting && (
        <ListRow
          icon={AlarmClock}
          title={t("exactAlarms.title")}
          subtitle={t("exactAlarms.hint")}
          onPress={openExactAlarmSettings}
        />
      )}
    </RowGroup>
  );
}
