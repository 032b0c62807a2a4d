import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTheme } from "../../context/ThemeContext";
import { getTierText, TIERS } from "../../domain/habits/tiers";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { Typography } from "../ui/Typography";
import { TierGlyph } from "./TierGlyph";

/** `value` is the logged tier, if any. */
export function TierButtons({ habit, value, onChange }) {
  const { t } = useTranslation("habits");
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();

  return (
    <View
      role="radiogroup"
      aria-label={habit.name}
      className={`gap-2 ${isCompact ? "" : "flex-row"}`}
    >
      {TIERS.map((tier) => {
        const isSelected = tier === value;
        const description = getTierText(habit, tier);
        return (
          <Touchable
            key={tier}
            role="radio"
            aria-label={t("tierButton", {
              tier: t(`tiers.${tier}`),
              description,
              name: habit.name,
            })}
            aria-checked={isSelected}
            className={`rounded-control px-2.5 py-2 ${isCompact ? "flex-row flex-wrap content-center items-center gap-x-3" : "flex-1"}`}
            style={{ backgroundColor: isSelected ? colors[tier] : colors.inset }}
            onPress={() => onChange(tier)}
          >
            <View className="flex-row items-center gap-1.5">
              {isSelected ? (
                <Icon icon={Check} size={15} tone="onAction" />
              ) : (
                <TierGlyph tier={tier} />
              )}
              <Typography variant="detail" weight={600} tone={isSelected ? "onAction" : tier}>
                {t(`tiers.${tier}`)}
              </Typography>
            </View>
            <Typography
              variant="detail"
              tone={isSelected ? "onAction" : "textBody"}
              className="shrink"
            >
              {description}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}
