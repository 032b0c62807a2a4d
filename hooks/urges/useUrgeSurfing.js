import { useTranslation } from "react-i18next";
import { useFeedback } from "../../context/FeedbackContext";
import { useStore } from "../../context/RuntimeContext";
import { getElapsedMs } from "../../domain/timers/timer";
import { URGE_DURATION_MS } from "../../domain/urges/wave";
import { saveRecord } from "../../store/records";
import { useTimedExercise } from "../calming/useTimedExercise";
import { goBack } from "../goBack";
import { useRecord } from "../useRecords";

// "Finish early" takes the position of "Start", so a double tap would otherwise end the session.
const MIN_SESSION_MS = 1000;

export function useUrgeSurfing() {
  const { t } = useTranslation("urges");
  const store = useStore();
  const { showToast } = useFeedback();
  const exercise = useTimedExercise("urge");
  const endedSession = useRecord("urgeSessions", exercise.result?.sessionId);

  function finish() {
    if (getElapsedMs(exercise.timer, store.getNowMs()) >= MIN_SESSION_MS) exercise.finish();
  }

  function leaveRunning() {
    showToast({ message: t("session.stillRunning") });
    goBack();
  }

  return {
    ...exercise,
    endedSession,
    finish,
    leaveRunning,
    start: (urgeStart) => exercise.start({ durationMs: URGE_DURATION_MS, details: { urgeStart } }),
    setEndRating: (urgeEnd) => saveRecord(store, "urgeSessions", { ...endedSession, urgeEnd }),
  };
}
