export function startFileCleanup() {
  return () => {};
}
