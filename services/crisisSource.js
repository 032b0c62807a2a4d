export function createCrisisSource() {
  return {};
}
