import { HabitDetailView } from "../../../../components/habits/HabitDetailView";
import { MissingRecordScreen } from "../../../../components/ui/MissingRecordScreen";
import { useRouteRecord } from "../../../../hooks/useRouteRecord";

export default function HabitDetailScreen() {
  const habit = useRouteRecord("habits");
  return habit ? <HabitDetailView habit={habit} /> : <MissingRecordScreen />;
}
