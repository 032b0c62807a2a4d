import { useState } from "react";
import { useStore } from "../../context/RuntimeContext";
import { isExposureStale } from "../../domain/exposures/session";
import { useExposureClock } from "./useOpenExposure";

/** Decides whether the open `exposure` shows its timer or its finish form. */
export function useExposureSession(exposure) {
  const store = useStore();
  const { nowMs, elapsedSeconds } = useExposureClock(exposure);
  const [finishedAtMs, setFinishedAtMs] = useState(null);
  const [resumedAtMs, setResumedAtMs] = useState(null);
  return {
    elapsedSeconds,
    finishedAtMs,
    isFinishing: finishedAtMs !== null || isExposureStale(exposure, nowMs, resumedAtMs),
    requestFinish: () => setFinishedAtMs(store.getNowMs()),
    resume() {
      setFinishedAtMs(null);
      setResumedAtMs(store.getNowMs());
    },
  };
}
