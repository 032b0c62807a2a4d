import { ThoughtFormView } from "../../../../components/thoughts/ThoughtFormView";
import { MissingRecordScreen } from "../../../../components/ui/MissingRecordScreen";
import { useRouteRecord } from "../../../../hooks/useRouteRecord";

export default function EditThoughtRecordScreen() {
  const record = useRouteRecord("thoughtRecords");
  return record ? <ThoughtFormView record={record} /> : <MissingRecordScreen />;
}
