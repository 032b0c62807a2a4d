import { useState } from "react";
import { goBack } from "../goBack";

/**
 * Returns `[state, close]`. `close` calls `onClose` and goes back, once. From then on `state` keeps
 * its last value, so the screen does not show its start view during the transition.
 */
export function useClosableState(liveState, onClose) {
  const [closedState, setClosedState] = useState(null);

  function close() {
    if (closedState) return;
    setClosedState(liveState);
    onClose();
    goBack();
  }

  return [closedState ?? liveState, close];
}
