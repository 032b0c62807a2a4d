import { usePacingDiary } from "../../hooks/pacing/usePacingDiary";
import { DiaryLayout } from "../track/DiaryLayout";
import { PacingChartCard } from "./PacingChartCard";
import { PacingDay } from "./PacingDay";
import { PacingMetrics } from "./PacingMetrics";

export function PacingDiary({ diaryPicker }) {
  const { chartDays, listProps } = usePacingDiary();
  return (
    <DiaryLayout
      diary="pacing"
      diaryPicker={diaryPicker}
      lessonId="pacing"
      isEmpty={listProps.data.length === 0}
      {...listProps}
      renderItem={({ item: day }) => <PacingDay date={day.date} entries={day.records} />}
    >
      <PacingMetrics day={chartDays.at(-1)} />
      <PacingChartCard days={chartDays} />
    </DiaryLayout>
  );
}
