import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { useSetting } from "../../hooks/useSetting";
import { useToday } from "../../hooks/useToday";
import { MetricCards } from "../ui/MetricCards";
import { Typography } from "../ui/Typography";
import { AnchorSentence } from "./AnchorSentence";
import { ScoreRing } from "./ScoreRing";

export function HabitSummary({ habit, detail }) {
  const { t } = useTranslation("habits");
  const { formatDate, formatNumber } = useFormatters();
  const month = formatDate(useToday(), "month");
  const areScoresHidden = useSetting("areScoresHidden");
  const isCompact = useIsCompactLayout();
  const metrics = [
    ["detail.loggedDays", detail.loggedDayCount],
    ["detail.votes", detail.voteCount],
    ["detail.resumptions", detail.resumptionCount],
  ]
    .filter(([, count]) => count !== null)
    .map(([key, count]) => ({ value: formatNumber(count), label: t(key, { count, month }) }));

  return (
    <>
      <View className={`items-center gap-4 ${isCompact ? "" : "flex-row"}`}>
        <View className={`gap-1 ${isCompact ? "self-stretch" : "flex-1"}`}>
          <Typography variant="title" role="heading">
            {habit.name}
          </Typography>
          <AnchorSentence habit={habit} />
        </View>
        {!areScoresHidden && <ScoreRing isLarge score={detail.score} />}
      </View>
      {!areScoresHidden && detail.isBuilding && (
        <Typography variant="detail">{t("score.buildingHint")}</Typography>
      )}
      {!areScoresHidden && <MetricCards metrics={metrics} />}
    </>
  );
}
