import { MedicationForm } from "../../../components/medications/MedicationForm";

export default function NewMedicationScreen() {
  return <MedicationForm />;
}
