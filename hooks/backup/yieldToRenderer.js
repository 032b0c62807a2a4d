/** Resolves in a later task, so a busy indicator is drawn before work that blocks the thread. */
export function yieldToRenderer() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
