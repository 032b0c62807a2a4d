import { router } from "expo-router";
import Apple from "lucide-react-native/icons/apple";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Clock from "lucide-react-native/icons/clock";
import Utensils from "lucide-react-native/icons/utensils";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { listMealGaps } from "../../domain/meals/mealGaps";
import { DaySection } from "../track/DaySection";
import { FlagLabel } from "../track/FlagLabel";
import { CARD_SURFACE_CLASS } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { Touchable } from "../ui/Touchable";
import { Typography } from "../ui/Typography";

const ICON_BY_KIND = { meal: Utensils, snack: Apple };

function TimelineItem({ entry, isAfterGap, isLast }) {
  const { t } = useTranslation("meals");
  const { formatTimestampTime } = useFormatters();
  const title = t("entryTitle", {
    time: formatTimestampTime(entry.at),
    kind: t(`kinds.${entry.kind}`),
  });
  const ratings = t("entryRatings", {
    before: entry.satietyBefore,
    after: entry.satietyAfter,
    mood: t(`common:moods.${entry.mood}`),
  });
  return (
    <Touchable
      aria-label={[title, ratings, entry.note, isAfterGap && t("gap")].filter(Boolean).join(", ")}
      className="flex-row gap-3"
      onPress={() => router.navigate(`/meals/${entry.id}`)}
    >
      <View className="items-center">
        <IconTile icon={ICON_BY_KIND[entry.kind]} tone="therapy" size={36} />
        {!isLast && <View className="my-1 w-0.5 grow rounded-full bg-divider" />}
      </View>
      <View className={`flex-1 gap-2 ${isLast ? "pb-3" : "pb-6"}`}>
        <View className="flex-row items-center gap-2">
          <View className="flex-1 gap-0.5">
            <Typography variant="control">{title}</Typography>
            <Typography variant="detail">{ratings}</Typography>
          </View>
          <Icon icon={ChevronRight} size={18} tone="textSubtle" />
        </View>
        {entry.note !== "" && <Typography numberOfLines={3}>{entry.note}</Typography>}
        {isAfterGap && <FlagLabel icon={Clock} message={t("gap")} />}
      </View>
    </Touchable>
  );
}

/** The timeline of one waking day. `entries` is oldest first. */
export function MealDay({ date, entries, timeZone }) {
  const flaggedEntries = listMealGaps(entries, timeZone).map((gap) => gap.entry);
  return (
    <DaySection date={date}>
      <View className={`px-4 pb-1 pt-4 ${CARD_SURFACE_CLASS}`}>
        {entries.map((entry) => (
          <TimelineItem
            key={entry.id}
            entry={entry}
            isAfterGap={flaggedEntries.includes(entry)}
            isLast={entry === entries.at(-1)}
          />
        ))}
      </View>
    </DaySection>
  );
}
