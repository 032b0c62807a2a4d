import { MealForm } from "../../../components/meals/MealForm";

export default function NewMealEntryScreen() {
  return <MealForm />;
}
