import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import Sunrise from "lucide-react-native/icons/sunrise";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { isFrozen } from "../../domain/grace/freezes";
import { countDayProgress, isReturningAfterAbsence } from "../../domain/habits/history";
import { useActiveScoreInputs } from "../../hooks/habits/useActiveScoreInputs";
import { useHabitCapacityCheck } from "../../hooks/habits/useHabitEditor";
import { useRecords } from "../../hooks/useRecords";
import { useSetting } from "../../hooks/useSetting";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";
import { Typography } from "../ui/Typography";

export function HabitListHeading({ today, selectedDate }) {
  const { t } = useTranslation("habits");
  const { formatRelativeDate } = useFormatters();
  const inputs = useActiveScoreInputs();
  const isGraceDay = isFrozen(useRecords("graceFreezes"), selectedDate);
  const areScoresHidden = useSetting("areScoresHidden");
  const hasCapacity = useHabitCapacityCheck();
  const progress = countDayProgress(inputs, selectedDate);
  const isToday = selectedDate === today;

  return (
    <>
      {isToday && !isGraceDay && isReturningAfterAbsence(inputs) && (
        <Notice tone="progress" icon={Sunrise} message={t("today.welcomeBack")} />
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink flex-row flex-wrap items-baseline gap-x-2">
          <Typography variant="heading" role="heading">
            {isToday ? t("title") : formatRelativeDate(selectedDate)}
          </Typography>
          {!areScoresHidden && !isGraceDay && progress.totalCount > 0 && (
            <Typography variant="detail">{t("today.progress", progress)}</Typography>
          )}
        </View>
        <Button
          isPill
          variant="outline"
          icon={Plus}
          label={t("common:add")}
          aria-label={t("today.addHabit")}
          onPress={() => hasCapacity() && router.navigate("/habits/new")}
        />
      </View>
    </>
  );
}
