export function WidgetSettingsSection() {
  return null;
}
