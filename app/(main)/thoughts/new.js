import { ThoughtFormView } from "../../../components/thoughts/ThoughtFormView";

export default function NewThoughtRecordScreen() {
  return <ThoughtFormView />;
}
