import { router } from "expo-router";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { computeConsistencyScore, isScoreBuilding } from "../../domain/habits/consistencyScore";
import { listDayLevels } from "../../domain/habits/history";
import { useLogHabit } from "../../hooks/habits/useLogHabit";
import { useScoreInput } from "../../hooks/habits/useScoreInput";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { useSetting } from "../../hooks/useSetting";
import { Card } from "../ui/Card";
import { Touchable } from "../ui/Touchable";
import { Typography } from "../ui/Typography";
import { DayDots } from "./DayDots";
import { HabitIconTile } from "./HabitIconTile";
import { ScoreRing } from "./ScoreRing";
import { TierButtons } from "./TierButtons";

const DOT_COUNT = 7;

/** A habit's card for `date`. When `isDue` is false the tier buttons appear on request. */
export const HabitListItem = memo(function HabitListItem({ habit, date, isDue }) {
  const { t } = useTranslation("habits");
  const input = useScoreInput(habit);
  const logTier = useLogHabit(habit, date === input.today ? null : date);
  const areScoresHidden = useSetting("areScoresHidden");
  const isCompact = useIsCompactLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const tier = input.tierByDate.get(date);
  const score = computeConsistencyScore(input);
  const hasTierButtons = isDue || isExpanded || tier !== undefined;
  const nameText = (
    <Typography variant="heading" tone={isDue ? "textStrong" : "textBody"}>
      {habit.name}
    </Typography>
  );

  return (
    <Card className={`mb-3 ${hasTierButtons ? "" : "pb-0"}`}>
      <Touchable
        className="justify-center gap-1"
        onPress={() => router.navigate(`/habits/${habit.id}`)}
      >
        {isCompact && nameText}
        <View className="flex-row items-center gap-3">
          <HabitIconTile habit={habit} />
          <View className="flex-1 gap-1">
            {!isCompact && nameText}
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
              <DayDots dayLevels={listDayLevels(input, DOT_COUNT)} />
              {!areScoresHidden && isScoreBuilding(input) && (
                <Typography variant="tab">{t("score.building")}</Typography>
              )}
            </View>
          </View>
          {!areScoresHidden && <ScoreRing score={score} />}
        </View>
      </Touchable>
      {hasTierButtons ? (
        <TierButtons habit={habit} value={tier} onChange={logTier} />
      ) : (
        <Touchable
          aria-label={t("today.logAnywayLabel", { name: habit.name })}
          className="items-center justify-center border-t border-divider"
          onPress={() => setIsExpanded(true)}
        >
          <Typography variant="detail" weight={600}>
            {t("today.logAnyway")}
          </Typography>
        </Touchable>
      )}
    </Card>
  );
});
