export function createSpeechStandIn() {
  return {};
}
