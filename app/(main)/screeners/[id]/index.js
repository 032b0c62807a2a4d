import { ScreenerResultView } from "../../../../components/screeners/ScreenerResultView";
import { MissingRecordScreen } from "../../../../components/ui/MissingRecordScreen";
import { useRouteRecord } from "../../../../hooks/useRouteRecord";

export default function ScreenerResultScreen() {
  const result = useRouteRecord("screenerResults");
  return result ? <ScreenerResultView result={result} /> : <MissingRecordScreen />;
}
