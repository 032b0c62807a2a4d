export function createFakeCrisisSource() {
  return {};
}
