import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTheme } from "../../context/ThemeContext";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { Typography } from "../ui/Typography";
import { TIER_APPEARANCE } from "./tierAppearance";

export function TierPicker({ label, value, onChange }) {
  const { t } = useTranslation("relapse");
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const layoutClass = isCompact ? "flex-row flex-wrap gap-x-2 px-4" : "flex-1 gap-0.5 px-1";

  return (
    <View role="radiogroup" aria-label={label} className={`gap-2 ${isCompact ? "" : "flex-row"}`}>
      {Object.entries(TIER_APPEARANCE).map(([tier, { icon, tone }]) => {
        const isSelected = tier === value;
        return (
          <Touchable
            key={tier}
            role="radio"
            aria-label={`${t(`tiers.${tier}.name`)}, ${t(`tiers.${tier}.meaning`)}`}
            aria-checked={isSelected}
            className={`items-center rounded-card border-2 py-3 ${layoutClass}`}
            style={{
              backgroundColor: colors[isSelected ? `${tone}Tint` : "card"],
              borderColor: colors[isSelected ? tone : "divider"],
            }}
            onPress={() => onChange(tier)}
          >
            <Icon icon={icon} tone={tone} size={24} />
            <Typography variant="control">{t(`tiers.${tier}.name`)}</Typography>
            <Typography variant="detail" tone="textBody" className="text-center">
              {t(`tiers.${tier}.meaning`)}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}
