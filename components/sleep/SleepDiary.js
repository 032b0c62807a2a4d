import { useSleepDiary } from "../../hooks/sleep/useSleepDiary";
import { useSetting } from "../../hooks/useSetting";
import { DiaryLayout } from "../track/DiaryLayout";
import { RowGroupItem } from "../ui/RowGroup";
import { EfficiencyTrendCard } from "./EfficiencyTrendCard";
import { SleepEntryRow } from "./SleepEntryRow";
import { SleepWeekCard } from "./SleepWeekCard";
import { SleepWindowCard } from "./SleepWindowCard";

export function SleepDiary({ diaryPicker }) {
  const areScoresHidden = useSetting("areScoresHidden");
  const { entries, entryCount, sleepWindow, weekNights, trendNights } = useSleepDiary();

  const renderEntry = ({ item: entry, index }) => (
    <RowGroupItem isFirst={index === 0} isLast={index === entries.length - 1}>
      <SleepEntryRow entry={entry} />
    </RowGroupItem>
  );

  return (
    <DiaryLayout
      diary="sleep"
      diaryPicker={diaryPicker}
      lessonId="sleep"
      isEmpty={entries.length === 0}
      data={entries}
      renderItem={renderEntry}
    >
      <SleepWindowCard sleepWindow={sleepWindow} entryCount={entryCount} />
      <SleepWeekCard nights={weekNights} />
      {!areScoresHidden && <EfficiencyTrendCard nights={trendNights} />}
    </DiaryLayout>
  );
}
