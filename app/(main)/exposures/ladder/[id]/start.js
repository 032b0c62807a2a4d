import { Redirect } from "expo-router";
import { ExposureStartView } from "../../../../../components/exposures/ExposureStartView";
import { MissingRecordScreen } from "../../../../../components/ui/MissingRecordScreen";
import { TIMER_PATHS } from "../../../../../constants/timerPaths";
import { useOpenExposure } from "../../../../../hooks/exposures/useOpenExposure";
import { useRouteRecord } from "../../../../../hooks/useRouteRecord";

export default function StartExposureScreen() {
  const item = useRouteRecord("ladderItems");
  const openExposure = useOpenExposure();
  // One exposure runs at a time. This also opens the timer once the form has started it.
  if (openExposure) return <Redirect href={TIMER_PATHS.exposure} />;
  return item ? <ExposureStartView item={item} /> : <MissingRecordScreen />;
}
