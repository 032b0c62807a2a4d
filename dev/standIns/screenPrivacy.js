export function createScreenPrivacyStandIn() {
  const screenPrivacy = {
    isEnabled: false,
    async enable() {
      screenPrivacy.isEnabled = true;
    },
    async disable() {
      screenPrivacy.isEnabled = false;
    },
  };
  return screenPrivacy;
}
