export function NotificationNavigator() {
  return null;
}
