import { getRemainingMs } from "../domain/timers/timer";
import { subscribeToSelection } from "../store/subscribeToSelection";
import { completeEndedTimers, listSelfCompletingTimers } from "../store/timerCompletion";

/** Completes ended timers after load, on foreground and at each deadline. Returns a stop function. */
export function startTimerCompletion({ services, store }) {
  let timeoutId;

  function checkDeadlines() {
    clearTimeout(timeoutId);
    const nowMs = store.getNowMs();
    const remainingTimesMs = listSelfCompletingTimers(store.getState())
      .filter((timer) => timer.deadlineAt && !timer.pausedAt)
      .map((timer) => getRemainingMs(timer, nowMs));
    if (remainingTimesMs.length === 0) return;
    const delayMs = Math.min(...remainingTimesMs);
    // A completion changes `state.timers`, which calls this function for the remaining timers.
    if (delayMs === 0) completeEndedTimers(store);
    else timeoutId = setTimeout(checkDeadlines, delayMs);
  }

  const unsubscribeFromStore = subscribeToSelection(
    store,
    (state) => [state.timers],
    checkDeadlines,
  );
  const unsubscribeFromAppState = services.appState.subscribe(checkDeadlines);

  return () => {
    clearTimeout(timeoutId);
    unsubscribeFromStore();
    unsubscribeFromAppState();
  };
}
