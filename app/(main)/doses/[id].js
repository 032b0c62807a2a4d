import { DoseForm } from "../../../components/medications/DoseForm";
import { MissingRecordScreen } from "../../../components/ui/MissingRecordScreen";
import { useRecord } from "../../../hooks/useRecords";
import { useRouteRecord } from "../../../hooks/useRouteRecord";

export default function EditDoseScreen() {
  const log = useRouteRecord("doseLogs");
  const medication = useRecord("medications", log?.medicationId);
  if (!medication) return <MissingRecordScreen />;
  return <DoseForm key={log.id} medication={medication} log={log} />;
}
