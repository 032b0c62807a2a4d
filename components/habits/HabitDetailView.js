import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { useHabitDetail } from "../../hooks/habits/useHabitDetail";
import { useRestoreHabit } from "../../hooks/habits/useHabitEditor";
import { useSetting } from "../../hooks/useSetting";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { ListRow } from "../ui/ListRow";
import { Notice } from "../ui/Notice";
import { RowGroupItem } from "../ui/RowGroup";
import { ListScreenLayout } from "../ui/ScreenLayout";
import { StackHeader } from "../ui/StackHeader";
import { Typography } from "../ui/Typography";
import { HabitCalendarSheet } from "./HabitCalendarSheet";
import { HabitHeatmapCard, ScoreChartCard } from "./HabitCharts";
import { HabitLogSheet } from "./HabitLogSheet";
import { HabitSummary } from "./HabitSummary";
import { TierGlyph } from "./TierGlyph";

export function HabitDetailView({ habit }) {
  const { t } = useTranslation("habits");
  const { formatRelativeDate } = useFormatters();
  const areScoresHidden = useSetting("areScoresHidden");
  const restoreHabit = useRestoreHabit();
  const { detail, isCalendarOpen, setIsCalendarOpen, editedDate, setEditedDate } =
    useHabitDetail(habit);

  const renderLog = ({ item: log, index }) => (
    <RowGroupItem isFirst={index === 0} isLast={index === detail.logs.length - 1}>
      <ListRow
        leading={<TierGlyph tier={log.tier} size={18} />}
        title={t("detail.logTitle", {
          date: formatRelativeDate(log.date),
          tier: t(`tiers.${log.tier}`),
        })}
        subtitle={log.note}
        maxLineCount={2}
        onPress={() => setEditedDate(log.date)}
      />
    </RowGroupItem>
  );

  return (
    <>
      <ListScreenLayout
        header={
          <StackHeader>
            <IconButton
              icon={Pencil}
              label={t("editor.editTitle")}
              onPress={() => router.navigate(`/habits/${habit.id}/edit`)}
            />
          </StackHeader>
        }
        data={detail.logs}
        renderItem={renderLog}
        ListEmptyComponent={<Typography>{t("detail.historyEmpty")}</Typography>}
      >
        {habit.archived && (
          <Notice
            icon={Archive}
            message={t("archive.notice")}
            actionLabel={t("archive.restore")}
            onAction={() => restoreHabit(habit)}
          />
        )}
        <HabitSummary habit={habit} detail={detail} />
        <HabitHeatmapCard dayLevels={detail.dayLevels} />
        {!areScoresHidden && <ScoreChartCard scores={detail.scores} />}
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Typography variant="heading" role="heading">
            {t("common:history")}
          </Typography>
          <Button
            isPill
            variant="outline"
            icon={CalendarPlus}
            label={t("detail.logDay")}
            onPress={() => setIsCalendarOpen(true)}
          />
        </View>
      </ListScreenLayout>
      {isCalendarOpen && (
        <HabitCalendarSheet
          habit={habit}
          onSelect={setEditedDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
      {editedDate && (
        <HabitLogSheet habit={habit} date={editedDate} onClose={() => setEditedDate(null)} />
      )}
    </>
  );
}
