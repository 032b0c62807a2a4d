import { useTranslation } from "react-i18next";
import { MealDiary } from "../../../components/meals/MealDiary";
import { MedicationDiary } from "../../../components/medications/MedicationDiary";
import { PacingDiary } from "../../../components/pacing/PacingDiary";
import { SleepDiary } from "../../../components/sleep/SleepDiary";
import { SegmentedControl } from "../../../components/ui/SegmentedControl";
import { DIARIES } from "../../../domain/track/diaries";
import { useSelectedDiary } from "../../../hooks/track/useSelectedDiary";

const COMPONENT_BY_DIARY = {
  sleep: SleepDiary,
  meals: MealDiary,
  medications: MedicationDiary,
  pacing: PacingDiary,
};

export default function TrackScreen() {
  const { t } = useTranslation("track");
  const { diary, selectDiary } = useSelectedDiary();
  const Diary = COMPONENT_BY_DIARY[diary];
  const options = DIARIES.map((value) => ({ value, label: t(`diaries.${value}`) }));
  return (
    <Diary
      diaryPicker={
        <SegmentedControl
          label={t("diary")}
          options={options}
          value={diary}
          onChange={selectDiary}
        />
      }
    />
  );
}
