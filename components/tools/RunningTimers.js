import { router, useIsFocused } from "expo-router";
import Timer from "lucide-react-native/icons/timer";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TIMER_PATHS } from "../../constants/timerPaths";
import { isExposureStale } from "../../domain/exposures/session";
import { getElapsedMs, getRemainingMs, hasTimerEnded } from "../../domain/timers/timer";
import { useExposureClock, useOpenExposure } from "../../hooks/exposures/useOpenExposure";
import { useTimerClock } from "../../hooks/timers/useTimerClock";
import { useRecords } from "../../hooks/useRecords";
import { formatTimerValue } from "../../utils/formatters";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";

function TimerRow({ kind, status }) {
  const { t } = useTranslation("tools");
  const isExposure = kind === "exposure";
  return (
    <View
      className={`rounded-card border bg-card ${isExposure ? "border-therapy" : "border-calm"}`}
    >
      <ListRow
        leading={<IconTile icon={Timer} tone={isExposure ? "therapy" : "calm"} />}
        title={t(`timers.returnTo.${kind}`)}
        subtitle={status}
        onPress={() => router.navigate(TIMER_PATHS[kind])}
      />
    </View>
  );
}

function describeTimer(timer, nowMs, t) {
  if (hasTimerEnded(timer, nowMs)) return t("timers.ended");
  if (timer.pausedAt) return t("timers.paused");
  if (!timer.deadlineAt) {
    const time = formatTimerValue(Math.floor(getElapsedMs(timer, nowMs) / 1000));
    return t("timers.elapsed", { time });
  }
  const time = formatTimerValue(Math.ceil(getRemainingMs(timer, nowMs) / 1000));
  return t("timers.remaining", { time });
}

function CalmingTimerRow({ timer }) {
  const { t } = useTranslation("tools");
  const nowMs = useTimerClock(useIsFocused() ? timer : undefined);
  return <TimerRow kind={timer.id} status={describeTimer(timer, nowMs, t)} />;
}

export function OpenExposureRow({ exposure }) {
  const { t } = useTranslation("tools");
  const { nowMs, elapsedSeconds } = useExposureClock(exposure);
  const status = isExposureStale(exposure, nowMs)
    ? t("timers.stale")
    : t("timers.elapsed", { time: formatTimerValue(elapsedSeconds) });
  return <TimerRow kind="exposure" status={status} />;
}

/** An exposure is listed from its record, because a restored backup has no timer for it. */
export function RunningTimers() {
  const openExposure = useOpenExposure();
  const calmingTimers = useRecords("timers").filter((timer) => timer.id !== "exposure");
  return (
    <>
      {openExposure && <OpenExposureRow exposure={openExposure} />}
      {calmingTimers.map((timer) => (
        <CalmingTimerRow key={timer.id} timer={timer} />
      ))}
    </>
  );
}
