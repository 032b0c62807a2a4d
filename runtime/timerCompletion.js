export function startTimerCompletion() {
  return () => {};
}
