import { LadderItemFormView } from "../../../../components/exposures/LadderItemFormView";

export default function NewLadderItemScreen() {
  return <LadderItemFormView />;
}
