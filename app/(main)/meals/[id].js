import { MealForm } from "../../../components/meals/MealForm";
import { MissingRecordScreen } from "../../../components/ui/MissingRecordScreen";
import { useRouteRecord } from "../../../hooks/useRouteRecord";

export default function EditMealEntryScreen() {
  const entry = useRouteRecord("mealEntries");
  return entry ? <MealForm key={entry.id} entry={entry} /> : <MissingRecordScreen />;
}
