import { MedicationForm } from "../../../../components/medications/MedicationForm";
import { MissingRecordScreen } from "../../../../components/ui/MissingRecordScreen";
import { useRouteRecord } from "../../../../hooks/useRouteRecord";

export default function EditMedicationScreen() {
  const medication = useRouteRecord("medications");
  if (!medication) return <MissingRecordScreen />;
  return <MedicationForm key={medication.id} medication={medication} />;
}
