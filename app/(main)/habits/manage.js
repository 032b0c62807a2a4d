import { router } from "expo-router";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { HabitIconTile } from "../../../components/habits/HabitIconTile";
import { IconButton } from "../../../components/ui/IconButton";
import { RowGroup } from "../../../components/ui/RowGroup";
import { ScreenLayout } from "../../../components/ui/ScreenLayout";
import { Section } from "../../../components/ui/Section";
import { StackHeader } from "../../../components/ui/StackHeader";
import { Touchable } from "../../../components/ui/Touchable";
import { Typography } from "../../../components/ui/Typography";
import { useHabitManager } from "../../../hooks/habits/useHabitManager";
import { useIsCompactLayout } from "../../../hooks/useIsCompactLayout";

function HabitRow({ habit, children }) {
  const isCompact = useIsCompactLayout();
  return (
    <View className="flex-row items-center py-2 pl-4 pr-2">
      <Touchable
        aria-label={habit.name}
        className="flex-1 flex-row items-center gap-3"
        onPress={() => router.navigate(`/habits/${habit.id}`)}
      >
        {!isCompact && <HabitIconTile habit={habit} size={36} />}
        <Typography variant="control" className="flex-1">
          {habit.name}
        </Typography>
      </Touchable>
      {children}
    </View>
  );
}

export default function ManageHabitsScreen() {
  const { t } = useTranslation("habits");
  const { activeHabits, archivedHabits, move, restoreHabit } = useHabitManager();

  return (
    <ScreenLayout header={<StackHeader title={t("manage.title")} />}>
      <Section
        title={t("manage.order")}
        footnote={t(activeHabits.length > 0 ? "manage.orderHint" : "manage.noActive")}
      >
        <RowGroup>
          {activeHabits.map((habit, index) => (
            <HabitRow key={habit.id} habit={habit}>
              <IconButton
                variant="plain"
                icon={ArrowUp}
                label={t("manage.moveUp", { name: habit.name })}
                disabled={index === 0}
                onPress={() => move(habit, index - 1)}
              />
              <IconButton
                variant="plain"
                icon={ArrowDown}
                label={t("manage.moveDown", { name: habit.name })}
                disabled={index === activeHabits.length - 1}
                onPress={() => move(habit, index + 1)}
              />
            </HabitRow>
          ))}
        </RowGroup>
      </Section>
      <Section
        title={t("manage.archived")}
        footnote={t(archivedHabits.length > 0 ? "archive.hint" : "manage.noArchived")}
      >
        <RowGroup>
          {archivedHabits.map((habit) => (
            <HabitRow key={habit.id} habit={habit}>
              <IconButton
                variant="plain"
                icon={ArchiveRestore}
                label={t("manage.restore", { name: habit.name })}
                onPress={() => restoreHabit(habit)}
              />
            </HabitRow>
          ))}
        </RowGroup>
      </Section>
    </ScreenLayout>
  );
}
