import { createContext, useContext } from "react";
import { useStore as useZustandStore } from "zustand";

export const RuntimeContext = createContext(null);

export function useRuntime() {
  return useContext(RuntimeContext);
}

export function useServices() {
  return useRuntime().services;
}

/** Returns the store, to pass to an action. It does not subscribe to the state. */
export function useStore() {
  return useRuntime().store;
}

/** Subscribes to `select(state)`, which must return the same value while the state is unchanged. */
export function useSelector(select) {
  return useZustandStore(useStore(), select);
}
