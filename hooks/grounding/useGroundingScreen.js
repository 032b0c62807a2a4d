import { useEffect, useState } from "react";
import { useStore } from "../../context/RuntimeContext";
import { isRecent } from "../../domain/calming/recency";
import { SENSES } from "../../domain/grounding/senses";
import {
  clearGroundingProgress,
  deriveGroundingProgress,
  incrementNoticedCount,
  startSense,
} from "../../store/grounding";
import { useClosableState } from "../calming/useClosableState";
import { useExerciseHaptics } from "../calming/useExerciseHaptics";
import { useKeepAwake } from "../timers/useKeepAwake";
import { useDerivedState } from "../useDerivedState";

// The full ring stays visible for this long, and an extra tap does not count for the next sense.
const NEXT_SENSE_DELAY_MS = 800;

export function useGroundingScreen() {
  const store = useStore();
  const haptics = useExerciseHaptics();
  const [openedAtMs] = useState(store.getNowMs);
  const storedProgress = useDerivedState(["drafts"], deriveGroundingProgress);
  const isStarted = Boolean(storedProgress) && isRecent(storedProgress.updatedAt, openedAtMs);
  const [{ senseIndex, noticedCount }, close] = useClosableState(
    isStarted ? storedProgress : {},
    () => clearGroundingProgress(store),
  );
  const sense = SENSES[senseIndex];
  const isSenseComplete = isStarted && noticedCount === sense?.itemCount;
  useKeepAwake(Boolean(sense));

  useEffect(() => {
    if (!isSenseComplete) return undefined;
    const timeoutId = setTimeout(() => startSense(store, senseIndex + 1), NEXT_SENSE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isSenseComplete, senseIndex, store]);

  function countItem() {
    if (!isStarted || isSenseComplete) return;
    haptics.playImpact();
    incrementNoticedCount(store);
  }

  return {
    sense,
    senseIndex,
    noticedCount,
    isFinished: senseIndex === SENSES.length,
    start: () => startSense(store, 0),
    skip: () => startSense(store, senseIndex + 1),
    countItem,
    close,
  };
}
