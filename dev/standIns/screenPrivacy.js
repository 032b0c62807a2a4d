export function createScreenPrivacyStandIn() {
  return {};
}
