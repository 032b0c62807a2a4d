import { HabitEditorView } from "../../../../components/habits/HabitEditorView";
import { MissingRecordScreen } from "../../../../components/ui/MissingRecordScreen";
import { useRouteRecord } from "../../../../hooks/useRouteRecord";

export default function EditHabitScreen() {
  const habit = useRouteRecord("habits");
  return habit ? <HabitEditorView habit={habit} /> : <MissingRecordScreen />;
}
