export function TimerAlertSettingsRow() {
  return null;
}
