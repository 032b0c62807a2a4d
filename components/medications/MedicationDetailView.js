import { router } from "expo-router";
import CirclePause from "lucide-react-native/icons/circle-pause";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { useMedicationDetail } from "../../hooks/medications/useMedicationDetail";
import { IconButton } from "../ui/IconButton";
import { Notice } from "../ui/Notice";
import { ListScreenLayout } from "../ui/ScreenLayout";
import { SegmentedControl } from "../ui/SegmentedControl";
import { StackHeader } from "../ui/StackHeader";
import { Typography } from "../ui/Typography";
import { DoseDay } from "./DoseDay";
import { DoseWeekCard } from "./DoseWeekCard";
import { MedicationSummary } from "./MedicationSummary";

const SECTIONS = ["doses", "sideEffects"];

export function MedicationDetailView({ medication }) {
  const { t } = useTranslation("medications");
  const { section, setSection, listProps, resume } = useMedicationDetail(medication);
  return (
    <ListScreenLayout
      header={
        <StackHeader>
          <IconButton
            icon={Pencil}
            label={t("common:edit")}
            onPress={() => router.navigate(`/medications/${medication.id}/edit`)}
          />
        </StackHeader>
      }
      {...listProps}
      renderItem={({ item: day }) => <DoseDay isNameHidden date={day.date} logs={day.records} />}
      ListEmptyComponent={<Typography>{t(`sections.${section}.empty`)}</Typography>}
    >
      <MedicationSummary medication={medication} />
      {medication.isStopped ? (
        <Notice
          icon={CirclePause}
          message={t("stop.notice")}
          actionLabel={t("stop.resume")}
          onAction={resume}
        />
      ) : (
        <DoseWeekCard medicationId={medication.id} />
      )}
      <SegmentedControl
        label={t("common:history")}
        options={SECTIONS.map((value) => ({ value, label: t(`sections.${value}.title`) }))}
        value={section}
        onChange={setSection}
      />
    </ListScreenLayout>
  );
}
