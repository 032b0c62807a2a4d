import { Redirect } from "expo-router";
import { ExposureResultView } from "../../../../components/exposures/ExposureResultView";
import { MissingRecordScreen } from "../../../../components/ui/MissingRecordScreen";
import { TIMER_PATHS } from "../../../../constants/timerPaths";
import { useRouteRecord } from "../../../../hooks/useRouteRecord";

export default function ExposureResultScreen() {
  const exposure = useRouteRecord("exposures");
  if (!exposure) return <MissingRecordScreen />;
  if (exposure.endAt === null) return <Redirect href={TIMER_PATHS.exposure} />;
  return <ExposureResultView exposure={exposure} />;
}
