import { useLockState } from "../../hooks/pin/useLockState";

/**
 * Withholds a screen until the first unlock, so no record is rendered and no screen's effect runs
 * before it. The navigator above it is mounted and keeps the route that a link asked for.
 */
export function LaunchLockGate({ children }) {
  const isLockedSinceLaunch = useLockState((state) => state.isLockedSinceLaunch);
  return isLockedSinceLaunch ? null : children;
}
