import { SleepForm } from "../../../components/sleep/SleepForm";
import { MissingRecordScreen } from "../../../components/ui/MissingRecordScreen";
import { useRouteRecord } from "../../../hooks/useRouteRecord";

export default function EditSleepEntryScreen() {
  const entry = useRouteRecord("sleepEntries");
  return entry ? <SleepForm key={entry.id} entry={entry} /> : <MissingRecordScreen />;
}
