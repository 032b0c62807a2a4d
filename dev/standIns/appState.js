export function createAppStateStandIn() {
  const listeners = new Set();
  let status = "active";
  return {
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setStatus(nextStatus) {
      status = nextStatus;
      [...listeners].forEach((listener) => listener(status));
    },
  };
}
