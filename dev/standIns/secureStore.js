export function createSecureStoreStandIn() {
  return {};
}
