import { AnalysisFormView } from "../../../../components/analyses/AnalysisFormView";
import { MissingRecordScreen } from "../../../../components/ui/MissingRecordScreen";
import { useRouteRecord } from "../../../../hooks/useRouteRecord";

export default function EditAnalysisScreen() {
  const analysis = useRouteRecord("functionalAnalyses");
  return analysis ? <AnalysisFormView analysis={analysis} /> : <MissingRecordScreen />;
}
