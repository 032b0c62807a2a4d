import { PacingForm } from "../../../components/pacing/PacingForm";

export default function NewPacingEntryScreen() {
  return <PacingForm />;
}
