import { useExposureSession } from "../../hooks/exposures/useExposureSession";
import { ExposureFinishView } from "./ExposureFinishView";
import { RunningExposureView } from "./RunningExposureView";

export function ExposureSessionView({ exposure }) {
  const session = useExposureSession(exposure);
  if (session.isFinishing) return <ExposureFinishView exposure={exposure} session={session} />;
  return (
    <RunningExposureView
      exposure={exposure}
      elapsedSeconds={session.elapsedSeconds}
      onFinish={session.requestFinish}
    />
  );
}
