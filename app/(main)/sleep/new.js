import { SleepForm } from "../../../components/sleep/SleepForm";

export default function NewSleepEntryScreen() {
  return <SleepForm />;
}
