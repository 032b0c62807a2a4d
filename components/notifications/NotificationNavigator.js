import { useNotificationResponses } from "../../hooks/notifications/useNotificationResponses";

/** Opens the screen of a pressed notification. With a PIN set, PinGate covers that screen. */
export function NotificationNavigator() {
  useNotificationResponses();
  return null;
}
