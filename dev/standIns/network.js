export function createNetworkStandIn({ isOnline: isInitiallyOnline = true } = {}) {
  const listeners = new Set();
  let isOnline = isInitiallyOnline;
  return {
    checkIsOnline: async () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setIsOnline(isNowOnline) {
      isOnline = isNowOnline;
      [...listeners].forEach((listener) => listener(isOnline));
    },
  };
}
