import { router } from "expo-router";
import Pill from "lucide-react-native/icons/pill";
import { useMedicationTexts } from "../../hooks/medications/useMedicationTexts";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";

function MedicationRow({ medication }) {
  const { scheduleText, stockText } = useMedicationTexts(medication);
  const { id, name, isStopped } = medication;
  return (
    <ListRow
      leading={<IconTile icon={Pill} tone={isStopped ? "textSubtle" : "progress"} />}
      title={name}
      subtitle={stockText && !isStopped ? `${scheduleText}\n${stockText}` : scheduleText}
      onPress={() => router.navigate(`/medications/${id}`)}
    />
  );
}

export function MedicationSection({ title, medications }) {
  if (medications.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {medications.map((medication) => (
          <MedicationRow key={medication.id} medication={medication} />
        ))}
      </RowGroup>
    </Section>
  );
}
