import { useStore as useZustandStore } from "zustand";
import { useRuntime } from "../../context/RuntimeContext";

/** Returns true while no content may be shown: behind the lock, or in the app switcher. */
export function selectIsContentHidden({ isLocked, isObscured }) {
  return isLocked || isObscured;
}

/** Subscribes to `select(state)` on the state of runtime/pinLock.js. */
export function useLockState(select) {
  return useZustandStore(useRuntime().pinLock.state, select);
}
