import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { AdSlot } from "../../../components/ads/AdSlot";
import { CheckInCard } from "../../../components/checkIns/CheckInCard";
import { GraceBanner } from "../../../components/grace/GraceBanner";
import { DayStrip } from "../../../components/habits/DayStrip";
import { HabitListHeading } from "../../../components/habits/HabitListHeading";
import { HabitListItem } from "../../../components/habits/HabitListItem";
import { TodayHeader } from "../../../components/habits/TodayHeader";
import { TodayShortcuts } from "../../../components/habits/TodayShortcuts";
import { DueDosesCard } from "../../../components/medications/DueDosesCard";
import { ReflectionCard } from "../../../components/reflections/ReflectionCard";
import { StorageNotice } from "../../../components/shell/StorageNotice";
import { NextStepCard } from "../../../components/suggestions/NextStepCard";
import { NoDataView } from "../../../components/ui/NoDataView";
import { ListScreenLayout } from "../../../components/ui/ScreenLayout";
import { Typography } from "../../../components/ui/Typography";
import { useTodayScreen } from "../../../hooks/habits/useTodayScreen";

export default function TodayScreen() {
  const { t } = useTranslation("habits");
  const { today, selectedDate, selectDate, habits, scheduledCount } = useTodayScreen();

  const renderHabit = ({ item: habit, index }) => (
    <>
      {index === scheduledCount && (
        <Typography variant="overline" role="heading" className="py-2">
          {t(selectedDate === today ? "today.notScheduledToday" : "today.notScheduled")}
        </Typography>
      )}
      <HabitListItem habit={habit} date={selectedDate} isDue={index < scheduledCount} />
    </>
  );

  return (
    <ListScreenLayout
      isTab
      data={habits}
      renderItem={renderHabit}
      initialNumToRender={5}
      listFooter={
        <>
          <DueDosesCard />
          <CheckInCard />
          <ReflectionCard />
          <NextStepCard />
          {habits.length > 0 && <TodayShortcuts />}
          <AdSlot />
        </>
      }
    >
      <TodayHeader today={today} />
      <StorageNotice />
      <GraceBanner />
      {habits.length === 0 ? (
        <NoDataView
          title={t("empty.title")}
          message={t("empty.message")}
          actionLabel={t("empty.action")}
          onAction={() => router.navigate("/habits/new")}
        />
      ) : (
        <>
          <DayStrip today={today} selectedDate={selectedDate} onSelect={selectDate} />
          <HabitListHeading today={today} selectedDate={selectedDate} />
        </>
      )}
    </ListScreenLayout>
  );
}
