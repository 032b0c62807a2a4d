import { useTranslation } from "react-i18next";
import { WAKING_DAY_START_TIME } from "../../domain/meals/mealGaps";
import { useMealDiary } from "../../hooks/meals/useMealDiary";
import { DiaryLayout } from "../track/DiaryLayout";
import { WeekDotsCard } from "../track/WeekDotsCard";
import { MealDay } from "./MealDay";

export function MealDiary({ diaryPicker }) {
  const { t } = useTranslation("meals");
  const { timeZone, week, listProps } = useMealDiary();
  return (
    <DiaryLayout
      diary="meals"
      diaryPicker={diaryPicker}
      lessonId="regularEating"
      isEmpty={listProps.data.length === 0}
      {...listProps}
      renderItem={({ item: day }) => (
        <MealDay date={day.date} entries={day.records} timeZone={timeZone} />
      )}
    >
      <WeekDotsCard
        days={week}
        dayStartTime={WAKING_DAY_START_TIME}
        isFilled={(entry) => entry.kind === "meal"}
        tone="therapy"
        filledLabel={t("kinds.meal")}
        outlinedLabel={t("kinds.snack")}
        summary={t("weekSummary", { count: week.filter((day) => day.records.length > 0).length })}
      />
    </DiaryLayout>
  );
}
