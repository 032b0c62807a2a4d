import { DoseForm } from "../../../../components/medications/DoseForm";
import { MissingRecordScreen } from "../../../../components/ui/MissingRecordScreen";
import { useRouteRecord } from "../../../../hooks/useRouteRecord";

export default function NewDoseScreen() {
  const medication = useRouteRecord("medications");
  if (!medication) return <MissingRecordScreen />;
  return <DoseForm key={medication.id} medication={medication} />;
}
