import { useEffect, useReducer } from "react";
import { useServices } from "../../context/RuntimeContext";
import { getElapsedMs } from "../../domain/timers/timer";

/**
 * Returns the current time, and renders again each time `timer` has run another `intervalMs` and
 * when the app returns to the foreground. `timer` may be undefined.
 */
export function useTimerClock(timer, intervalMs = 1000) {
  const { clock, appState } = useServices();
  const [renderCount, requestRender] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    if (!timer || timer.pausedAt) return undefined;
    const unclampedElapsedMs = getElapsedMs({ ...timer, deadlineAt: null }, clock.getNowMs());
    const timeoutId = setTimeout(requestRender, intervalMs - (unclampedElapsedMs % intervalMs));
    return () => clearTimeout(timeoutId);
  }, [clock, intervalMs, renderCount, timer]);

  useEffect(() => appState.subscribe(requestRender), [appState]);

  return clock.getNowMs();
}
