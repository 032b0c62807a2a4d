export function createNetworkStandIn() {
  return {};
}
