import { useUrgeSurfing } from "../../hooks/urges/useUrgeSurfing";
import { UrgeEndView } from "./UrgeEndView";
import { UrgeSessionView } from "./UrgeSessionView";
import { UrgeStartView } from "./UrgeStartView";

/** The start, running or closing screen. `showsOldResult` shows a closing screen of any age. */
export function UrgeSurfingView({ showsOldResult = false }) {
  const { timer, endedSession, hasRecentResult, start, finish, leaveRunning, setEndRating, close } =
    useUrgeSurfing();

  if (timer) return <UrgeSessionView timer={timer} onFinish={finish} onLeave={leaveRunning} />;
  if (endedSession && (hasRecentResult || showsOldResult)) {
    return (
      <UrgeEndView session={endedSession} onRate={setEndRating} onRestart={start} onClose={close} />
    );
  }
  return <UrgeStartView hasUnratedSession={endedSession?.urgeEnd === null} onStart={start} />;
}
