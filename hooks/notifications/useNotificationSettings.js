import { useRuntime, useSelector } from "../../context/RuntimeContext";
import { useDeviceSettingControl } from "../settings/useDeviceSettingControl";
import { useNotificationPermission } from "./useNotificationPermission";

export function useNotificationSettings() {
  const { services, notificationSynchronizer } = useRuntime();
  const { permission } = useNotificationPermission();
  const isPinEnabled = useSelector((state) => state.deviceSettings.isPinEnabled);
  const habitNames = useDeviceSettingControl("areHabitNamesInReminders");

  // An alarm that was set before the user allows exact alarms stays inexact.
  function openExactAlarmSettings() {
    notificationSynchronizer.invalidateSchedule();
    services.notifications.openExactAlarmSettings();
  }

  return {
    isGranted: permission === "granted",
    isPinEnabled,
    habitNames,
    hasExactAlarmSetting: services.notifications.hasExactAlarmSetting,
    openExactAlarmSettings,
  };
}
