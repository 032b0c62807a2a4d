import { router } from "expo-router";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { Typography } from "../ui/Typography";

// Adjacent rows have no gap, so their rails join into one ladder.
function RailSegment({ item, isFirst, isLast }) {
  const fillClass = item.done ? "bg-therapy" : "bg-controlBorder";
  const railClass = `w-1 ${fillClass} ${isFirst ? "rounded-t-full" : ""} ${isLast ? "rounded-b-full" : ""}`;
  return (
    <View aria-hidden className="flex-row">
      <View className={railClass} />
      <View className="w-11 justify-center">
        <Typography
          variant="control"
          tone={item.done ? "therapy" : "textStrong"}
          maxFontSizeMultiplier={1.4}
          className="text-center"
        >
          {item.anticipatedSuds}
        </Typography>
        <View className={`mb-5 mt-0.5 h-1 ${fillClass}`} />
      </View>
      <View className={railClass} />
    </View>
  );
}

export function LadderRung({ item, exposureCount, isNext, isFirst, isLast, onToggleDone }) {
  const { t } = useTranslation("exposures");
  const maxLineCount = useIsCompactLayout() ? 8 : 4;
  const countText =
    exposureCount === 0
      ? t("ladder.noExposures")
      : t("ladder.exposureCount", { count: exposureCount });
  const ratingText = t("item.anticipated", { suds: item.anticipatedSuds });
  return (
    <View className="flex-row gap-3">
      <RailSegment item={item} isFirst={isFirst} isLast={isLast} />
      <View
        className={`my-1 flex-1 flex-row rounded-card border bg-card ${isNext ? "border-therapy" : "border-divider"}`}
      >
        <Touchable
          aria-label={[isNext && t("ladder.next"), item.text, countText, ratingText]
            .filter(Boolean)
            .join(", ")}
          className="flex-1 justify-center gap-0.5 py-3 pl-4"
          onPress={() => router.navigate(`/exposures/ladder/${item.id}`)}
        >
          {isNext && (
            <Typography variant="overline" tone="therapy">
              {t("ladder.next")}
            </Typography>
          )}
          <Typography variant="control" numberOfLines={maxLineCount}>
            {item.text}
          </Typography>
          <Typography variant="detail">{countText}</Typography>
        </Touchable>
        <Touchable
          role="checkbox"
          aria-label={t("ladder.doneLabel", { text: item.text })}
          aria-checked={item.done}
          className="w-touch items-center justify-center"
          onPress={() => onToggleDone(item)}
        >
          <Icon
            icon={item.done ? CircleCheck : Circle}
            size={24}
            tone={item.done ? "therapy" : "controlBorder"}
          />
        </Touchable>
      </View>
    </View>
  );
}
