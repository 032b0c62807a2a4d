import { useTranslation } from "react-i18next";
import { useDoseDayList } from "../../hooks/medications/useDoseDayList";
import { useRecords } from "../../hooks/useRecords";
import { DiaryLayout } from "../track/DiaryLayout";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { DoseDay } from "./DoseDay";
import { DoseRow } from "./DoseRow";
import { DoseWeekCard } from "./DoseWeekCard";
import { DueDosesCard } from "./DueDosesCard";
import { LowStockNotice } from "./LowStockNotice";
import { MedicationSection } from "./MedicationSection";
import { NotificationsOffNotice } from "./NotificationsOffNotice";

export function MedicationDiary({ diaryPicker }) {
  const { t } = useTranslation("medications");
  const medications = useRecords("medications");
  const listProps = useDoseDayList(useRecords("doseLogs"));
  const currentMedications = medications.filter((medication) => !medication.isStopped);
  const asNeededMedications = currentMedications.filter(({ times }) => times.length === 0);
  return (
    <DiaryLayout
      diary="medications"
      diaryPicker={diaryPicker}
      isEmpty={medications.length === 0}
      {...listProps}
      renderItem={({ item: day }) => <DoseDay date={day.date} logs={day.records} />}
    >
      <DueDosesCard />
      {currentMedications.map((medication) => (
        <LowStockNotice key={medication.id} medication={medication} />
      ))}
      {currentMedications.length > asNeededMedications.length && <NotificationsOffNotice />}
      {asNeededMedications.length > 0 && (
        <Section title={t("asNeeded")}>
          <RowGroup>
            {asNeededMedications.map((medication) => (
              <DoseRow key={medication.id} medication={medication} />
            ))}
          </RowGroup>
        </Section>
      )}
      <MedicationSection title={t("list.current")} medications={currentMedications} />
      <MedicationSection
        title={t("list.stopped")}
        medications={medications.filter((medication) => medication.isStopped)}
      />
      {listProps.data.length > 0 && <DoseWeekCard />}
    </DiaryLayout>
  );
}
