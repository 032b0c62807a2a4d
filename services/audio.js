export function createAudio() {
  return {};
}
