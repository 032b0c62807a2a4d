import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

// An unknown state counts as offline.
function isOnlineState({ isInternetReachable }) {
  return isInternetReachable === true;
}

export const network = {
  checkIsOnline: () => getNetworkStateAsync().then(isOnlineState, () => false),
  /** Calls `listener(isOnline)` on each change. Returns unsubscribe. */
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnlineState(state)));
    return () => subscription.remove();
  },
};
