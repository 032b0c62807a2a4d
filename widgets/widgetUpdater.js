export function createWidgetUpdater() {
  return { start: () => () => {} };
}
