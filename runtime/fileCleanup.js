/** Deletes the exports and picked files that an earlier launch left in the cache. */
export function startFileCleanup({ services }) {
  // A failure must not block the launch, and the next launch tries again.
  services.files.clearCache().catch(() => {});
  return () => {};
}
