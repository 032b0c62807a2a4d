import { useIsFocused } from "expo-router";
import { useMemo } from "react";
import { createTimer, getElapsedMs } from "../../domain/timers/timer";
import { deriveOpenExposure } from "../../store/exposures";
import { useTimerClock } from "../timers/useTimerClock";
import { useDerivedState } from "../useDerivedState";

export function useOpenExposure() {
  return useDerivedState(["exposures"], deriveOpenExposure);
}

/** Counts up from the start of `exposure`, past any target, while the screen is focused. */
export function useExposureClock({ startAt }) {
  const timer = useMemo(
    () => createTimer({ kind: "exposure", nowMs: Date.parse(startAt) }),
    [startAt],
  );
  const nowMs = useTimerClock(useIsFocused() ? timer : undefined);
  return { nowMs, elapsedSeconds: Math.floor(getElapsedMs(timer, nowMs) / 1000) };
}
