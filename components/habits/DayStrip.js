import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { isFrozen } from "../../domain/grace/freezes";
import { countDayProgress } from "../../domain/habits/history";
import { useActiveScoreInputs } from "../../hooks/habits/useActiveScoreInputs";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { useRecords } from "../../hooks/useRecords";
import { listRecentDates } from "../../utils/dates";
import { ProgressRing } from "../ui/ProgressRing";
import { Touchable } from "../ui/Touchable";
import { Typography } from "../ui/Typography";

const DAY_COUNT = 7;

export function DayStrip({ today, selectedDate, onSelect }) {
  const { t } = useTranslation("habits");
  const { formatDate } = useFormatters();
  const inputs = useActiveScoreInputs();
  const freezes = useRecords("graceFreezes");
  const ringSize = useIsCompactLayout() ? 34 : 38;

  return (
    <View role="radiogroup" aria-label={t("today.dayStrip")} className="-mx-1 flex-row">
      {listRecentDates(today, DAY_COUNT).map((date) => {
        const { loggedCount, totalCount } = countDayProgress(inputs, date);
        const isSelected = date === selectedDate;
        const isGraceDay = isFrozen(freezes, date);
        const status = isGraceDay
          ? t("grace:title")
          : t("today.loggedCount", { count: loggedCount });
        return (
          <Touchable
            key={date}
            role="radio"
            aria-label={`${formatDate(date, "full")}, ${status}`}
            aria-checked={isSelected}
            className={`flex-1 items-center gap-1 rounded-control border py-1 ${isSelected ? "border-divider bg-card" : "border-transparent bg-transparent"}`}
            onPress={() => onSelect(date)}
          >
            <Typography
              variant="detail"
              weight={isSelected ? 700 : 400}
              tone={isSelected ? "textStrong" : "textSubtle"}
            >
              {formatDate(date, "weekdayNarrow")}
            </Typography>
            <ProgressRing
              progress={isGraceDay ? 1 : loggedCount / Math.max(totalCount, 1)}
              tone={isGraceDay ? "calm" : "progress"}
              size={ringSize}
              strokeWidth={3}
            >
              <Typography
                variant="detail"
                weight={600}
                tone="textStrong"
                maxFontSizeMultiplier={1.4}
              >
                {Number(date.slice(8))}
              </Typography>
            </ProgressRing>
          </Touchable>
        );
      })}
    </View>
  );
}
