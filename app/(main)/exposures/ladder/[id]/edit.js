import { LadderItemFormView } from "../../../../../components/exposures/LadderItemFormView";
import { MissingRecordScreen } from "../../../../../components/ui/MissingRecordScreen";
import { useRouteRecord } from "../../../../../hooks/useRouteRecord";

export default function EditLadderItemScreen() {
  const item = useRouteRecord("ladderItems");
  return item ? <LadderItemFormView item={item} /> : <MissingRecordScreen />;
}
