import { useEffect } from "react";
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useServices } from "../../context/RuntimeContext";
import { getDurationMs, getElapsedMs } from "../../domain/timers/timer";

/**
 * Returns a shared value that follows the elapsed time of `timer` on the UI thread. It also runs
 * with reduced motion: each animated style chooses its own low-motion form.
 */
export function useAnimatedElapsedMs(timer) {
  const { clock, appState } = useServices();
  const animatedElapsedMs = useSharedValue(getElapsedMs(timer, clock.getNowMs()));

  useEffect(() => {
    function synchronize() {
      const elapsedMs = getElapsedMs(timer, clock.getNowMs());
      const durationMs = getDurationMs(timer);
      animatedElapsedMs.set(elapsedMs);
      if (timer.pausedAt) return;
      animatedElapsedMs.set(
        withTiming(durationMs, {
          duration: durationMs - elapsedMs,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        }),
      );
    }

    synchronize();
    // The frame clock can stop while the phone sleeps.
    const unsubscribe = appState.subscribe(synchronize);
    return () => {
      unsubscribe();
      cancelAnimation(animatedElapsedMs);
    };
  }, [animatedElapsedMs, appState, clock, timer]);

  return animatedElapsedMs;
}
