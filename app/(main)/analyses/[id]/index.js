import { AnalysisView } from "../../../../components/analyses/AnalysisView";
import { MissingRecordScreen } from "../../../../components/ui/MissingRecordScreen";
import { useRouteRecord } from "../../../../hooks/useRouteRecord";

export default function AnalysisScreen() {
  const analysis = useRouteRecord("functionalAnalyses");
  return analysis ? <AnalysisView analysis={analysis} /> : <MissingRecordScreen />;
}
