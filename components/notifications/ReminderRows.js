import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { useNotificationPermission } from "../../hooks/notifications/useNotificationPermission";
import { ListRow } from "../ui/ListRow";
import { TimeRow } from "../ui/PickerRows";
import { RowGroup } from "../ui/RowGroup";
import { SwitchRow } from "../ui/SwitchRow";

/** A reminder's switch and time. Without permission it reads "Off" and offers the way to allow it. */
export function ReminderRows({ title, subtitle, isEnabled, time, onEnabledChange, onTimeChange }) {
  const { t } = useTranslation("notifications");
  const { permission, requestForReminder, openSystemSettings } = useNotificationPermission();

  function handleEnabledChange(isNowEnabled) {
    onEnabledChange(isNowEnabled);
    if (isNowEnabled) requestForReminder();
  }

  if (permission === "denied") {
    return (
      <RowGroup>
        <ListRow
          icon={BellOff}
          title={title}
          subtitle={t("permission.denied")}
          value={t("common:off")}
          onPress={openSystemSettings}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <SwitchRow
        icon={Bell}
        title={title}
        subtitle={subtitle}
        isOn={isEnabled}
        onChange={handleEnabledChange}
      />
      {isEnabled && (
        <TimeRow icon={Clock} label={t("reminderTime")} value={time} onChange={onTimeChange} />
      )}
      {isEnabled && permission === "undetermined" && (
        <ListRow
          icon={BellOff}
          tone="warning"
          title={t("permission.allow")}
          subtitle={t("permission.needed")}
          onPress={requestForReminder}
        />
      )}
    </RowGroup>
  );
}
