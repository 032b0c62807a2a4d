export function createPinLock() {
  return { start: () => () => {} };
}
