import { AnalysisFormView } from "../../../components/analyses/AnalysisFormView";

export default function NewAnalysisScreen() {
  return <AnalysisFormView />;
}
