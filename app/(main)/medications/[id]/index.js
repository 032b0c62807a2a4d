import { MedicationDetailView } from "../../../../components/medications/MedicationDetailView";
import { MissingRecordScreen } from "../../../../components/ui/MissingRecordScreen";
import { useRouteRecord } from "../../../../hooks/useRouteRecord";

export default function MedicationDetailScreen() {
  const medication = useRouteRecord("medications");
  return medication ? <MedicationDetailView medication={medication} /> : <MissingRecordScreen />;
}
