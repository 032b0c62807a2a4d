import { RATING_INTERVAL_MINUTES } from "../constants/exposures";
import { TIMER_PATHS } from "../constants/timerPaths";
import { selectRecords } from "../store/records";
import { MS_PER_MINUTE } from "../utils/dates";
import { createDateTrigger } from "./triggers";

// An exposure asks for ratings during its first two hours.
const RATING_NOTIFICATION_COUNT = 24;

function createTimerNotification({ timer, t, id, textKey, epochMs }) {
  return {
    id: `timer:${timer.id}:${id}`,
    channelId: "timers",
    title: t(`notifications:${textKey}.title`),
    body: t(`notifications:${textKey}.body`),
    data: { path: TIMER_PATHS[timer.id] },
    trigger: createDateTrigger(epochMs),
  };
}

function listRatingNotifications(timer, t) {
  const deadlineMs = timer.deadlineAt ? Date.parse(timer.deadlineAt) : Infinity;
  return Array.from({ length: RATING_NOTIFICATION_COUNT }, (_, index) => {
    const minute = (index + 1) * RATING_INTERVAL_MINUTES;
    const epochMs = Date.parse(timer.startedAt) + minute * MS_PER_MINUTE;
    return createTimerNotification({ timer, t, id: minute, textKey: "timerRating", epochMs });
  }).filter(({ trigger }) => trigger.epochMs < deadlineMs);
}

function listEndNotifications(timer, t) {
  if (!timer.deadlineAt) return [];
  const epochMs = Date.parse(timer.deadlineAt);
  return [createTimerNotification({ timer, t, id: "end", textKey: "timerEnd", epochMs })];
}

export function listTimerNotifications({ state, t }) {
  return selectRecords(state, "timers")
    .filter((timer) => !timer.pausedAt)
    .flatMap((timer) => [
      ...listEndNotifications(timer, t),
      ...(timer.id === "exposure" ? listRatingNotifications(timer, t) : []),
    ]);
}
