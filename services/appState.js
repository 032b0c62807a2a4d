import { AppState } from "react-native";

/** The status is "active", "inactive" or "background". */
export const appState = {
  getStatus: () => AppState.currentState,
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", listener);
    return () => subscription.remove();
  },
};
