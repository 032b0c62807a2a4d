import { ScreenerFormView } from "../../../../components/screeners/ScreenerFormView";
import { MissingRecordScreen } from "../../../../components/ui/MissingRecordScreen";
import { useRouteRecord } from "../../../../hooks/useRouteRecord";

export default function EditScreenerResultScreen() {
  const result = useRouteRecord("screenerResults");
  return result ? <ScreenerFormView type={result.type} result={result} /> : <MissingRecordScreen />;
}
