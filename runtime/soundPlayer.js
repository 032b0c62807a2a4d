export function createSoundPlayer() {
  return { start: () => () => {}, stopAll() {} };
}
