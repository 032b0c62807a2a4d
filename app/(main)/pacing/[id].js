import { PacingForm } from "../../../components/pacing/PacingForm";
import { MissingRecordScreen } from "../../../components/ui/MissingRecordScreen";
import { useRouteRecord } from "../../../hooks/useRouteRecord";

export default function EditPacingEntryScreen() {
  const entry = useRouteRecord("pacingEntries");
  return entry ? <PacingForm key={entry.id} entry={entry} /> : <MissingRecordScreen />;
}
