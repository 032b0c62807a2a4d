/** Returns "45 s", "5 min" or "3 min 10 s". */
export function formatSessionDuration(t, durationSec) {
  const minutes = Math.floor(durationSec / 60);
  const seconds = durationSec % 60;
  if (minutes === 0) return t("urges:duration.seconds", { seconds });
  if (seconds === 0) return t("common:units.minutes", { minutes });
  return t("urges:duration.minutesAndSeconds", { minutes, seconds });
}
