import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../context/FeedbackContext";
import { useServices, useStore } from "../../context/RuntimeContext";
import { getNextRatingMinute } from "../../domain/exposures/session";
import {
  ensureExposureTimer,
  noteCompulsion,
  rateExposure,
  undoCompulsion,
} from "../../store/exposures";
import { useKeepAwake } from "../timers/useKeepAwake";

export function useRunningExposure({ exposure, elapsedSeconds }) {
  const { t } = useTranslation("exposures");
  const store = useStore();
  const { haptics } = useServices();
  const { showToast } = useFeedback();
  const [suds, setSuds] = useState(null);
  const [isRatingRequested, setIsRatingRequested] = useState(false);
  const secondsUntilRating = getNextRatingMinute(exposure) * 60 - elapsedSeconds;
  const isRatingDue = secondsUntilRating <= 0;
  const isFocused = useIsFocused();

  useKeepAwake(isFocused);

  useEffect(() => {
    if (isFocused) ensureExposureTimer(store, exposure);
  }, [exposure, isFocused, store]);

  useEffect(() => {
    if (isRatingDue) haptics.playImpact();
  }, [haptics, isRatingDue]);

  return {
    suds,
    setSuds,
    secondsUntilRating,
    isRatingOpen: isRatingDue || isRatingRequested,
    openRating: () => setIsRatingRequested(true),
    saveRating() {
      rateExposure(store, exposure.id, suds);
      setSuds(null);
      setIsRatingRequested(false);
    },
    reportCompulsion() {
      noteCompulsion(store, exposure.id);
      showToast({
        message: t("session.compulsionNoted"),
        actionLabel: t("common:undo"),
        onAction: () => undoCompulsion(store, exposure.id),
      });
    },
  };
}
