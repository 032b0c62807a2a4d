import { LadderItemView } from "../../../../../components/exposures/LadderItemView";
import { MissingRecordScreen } from "../../../../../components/ui/MissingRecordScreen";
import { useRouteRecord } from "../../../../../hooks/useRouteRecord";

export default function LadderItemScreen() {
  const item = useRouteRecord("ladderItems");
  return item ? <LadderItemView item={item} /> : <MissingRecordScreen />;
}
