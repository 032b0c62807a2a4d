import { ThoughtRecordView } from "../../../../components/thoughts/ThoughtRecordView";
import { MissingRecordScreen } from "../../../../components/ui/MissingRecordScreen";
import { useRouteRecord } from "../../../../hooks/useRouteRecord";

export default function ThoughtRecordScreen() {
  const record = useRouteRecord("thoughtRecords");
  return record ? <ThoughtRecordView record={record} /> : <MissingRecordScreen />;
}
