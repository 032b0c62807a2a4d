export function createBrowserMediaServices() {
  return {};
}
