export function createAudioStandIn() {
  return {};
}
