export function createWidgetStandIn() {
  return {};
}
