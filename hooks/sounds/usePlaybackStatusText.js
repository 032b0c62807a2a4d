import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { getRemainingMs } from "../../domain/timers/timer";
import { MS_PER_MINUTE } from "../../utils/dates";
import { useTimerClock } from "../timers/useTimerClock";

/** Returns "Paused", "Playing" or the time left on `sleepTimer`. */
export function usePlaybackStatusText({ isPaused, sleepTimer }) {
  const { t } = useTranslation("sounds");
  const { formatDuration } = useFormatters();
  const nowMs = useTimerClock(sleepTimer, MS_PER_MINUTE);
  if (isPaused) return t("calming:paused");
  if (!sleepTimer) return t("playing");
  const minuteCount = Math.ceil(getRemainingMs(sleepTimer, nowMs) / MS_PER_MINUTE);
  return t("sleepTimer.remaining", { duration: formatDuration(minuteCount) });
}
