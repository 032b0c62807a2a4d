import { useEffect, useState } from "react";
import { useRuntime } from "../../context/RuntimeContext";
import { deriveOpenSlots, DOSE_FIELDS } from "../../store/doses";
import { MS_PER_MINUTE } from "../../utils/dates";
import { useDerivedState } from "../useDerivedState";

/** Returns listOpenSlots for the current time, which is read each minute and on foreground. */
export function useOpenSlots() {
  const { store, services } = useRuntime();
  const [nowMs, setNowMs] = useState(store.getNowMs);

  useEffect(() => {
    const readClock = () => setNowMs(store.getNowMs());
    const intervalId = setInterval(readClock, MS_PER_MINUTE);
    const unsubscribe = services.appState.subscribe(readClock);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [store, services]);

  return useDerivedState(DOSE_FIELDS, deriveOpenSlots, nowMs);
}
