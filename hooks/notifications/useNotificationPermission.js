import { useTranslation } from "react-i18next";
import { useFeedback } from "../../context/FeedbackContext";
import { useRuntime, useSelector } from "../../context/RuntimeContext";
import { updateDeviceSettings } from "../../store/settings";

// Android reports a first refusal and "never asked" alike, so the request itself is remembered.
function selectPermission({ notificationPermission, deviceSettings }) {
  const isRefused =
    notificationPermission === "undetermined" && deviceSettings.hasRequestedNotifications;
  return isRefused ? "denied" : notificationPermission;
}

export function useNotificationPermission() {
  const { t } = useTranslation("notifications");
  const { services, store } = useRuntime();
  const { requestConfirmation } = useFeedback();
  const permission = useSelector(selectPermission);

  async function requestPermission() {
    store.setState({ notificationPermission: await services.notifications.requestPermission() });
    await updateDeviceSettings(store, { hasRequestedNotifications: true });
  }

  /** Gives the `reason` ("reminder" or "timer"), then asks the system, unless the user has decided. */
  function explainAndRequest(reason) {
    if (permission !== "undetermined") return;
    requestConfirmation({
      title: t("permission.title"),
      message: t(`permission.reasons.${reason}`),
      confirmLabel: t("permission.allow"),
      cancelLabel: t("common:notNow"),
      onConfirm: requestPermission,
    });
  }

  /** Timers work without notifications, so they ask only once. */
  function requestForTimer() {
    if (store.getState().deviceSettings.hasExplainedTimerNotifications) return;
    updateDeviceSettings(store, { hasExplainedTimerNotifications: true });
    explainAndRequest("timer");
  }

  return {
    permission,
    requestPermission,
    requestForReminder: () => explainAndRequest("reminder"),
    requestForTimer,
    openSystemSettings: services.links.openSystemSettings,
  };
}
