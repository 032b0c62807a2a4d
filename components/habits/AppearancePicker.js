import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { HABIT_COLORS, HABIT_ICON_NAMES } from "../../constants/habitAppearance";
import { useTheme } from "../../context/ThemeContext";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { Section } from "../ui/Section";
import { Sheet } from "../ui/Sheet";
import { Touchable } from "../ui/Touchable";
import { HabitIconTile } from "./HabitIconTile";

/** The habit's icon tile, which opens a sheet of icons and colours. */
export function AppearancePicker({ form }) {
  const { t } = useTranslation("habits");
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const [isOpen, setIsOpen] = useState(false);
  const [icon, color] = useWatch({ control: form.control, name: ["icon", "color"] });

  return (
    <>
      <Touchable aria-label={t("appearance.title")} onPress={() => setIsOpen(true)}>
        <HabitIconTile habit={{ icon, color }} size={48} />
      </Touchable>
      {isOpen && (
        <Sheet title={t("appearance.title")} onClose={() => setIsOpen(false)}>
          <Section title={t("appearance.color")}>
            <View role="radiogroup" className="flex-row">
              {HABIT_COLORS.map((colorName) => (
                <Touchable
                  key={colorName}
                  role="radio"
                  aria-label={t(`appearance.colors.${colorName}`)}
                  aria-checked={colorName === color}
                  className="flex-1 items-center justify-center"
                  onPress={() => form.setValue("color", colorName)}
                >
                  <View
                    className="h-10 w-10 items-center justify-center rounded-full"
                    style={{ backgroundColor: colors[colorName] }}
                  >
                    {colorName === color && <Icon icon={Check} tone="onAction" />}
                  </View>
                </Touchable>
              ))}
            </View>
          </Section>
          <Section title={t("appearance.icon")}>
            <View role="radiogroup" className="flex-row flex-wrap">
              {HABIT_ICON_NAMES.map((iconName) => (
                <Touchable
                  key={iconName}
                  role="radio"
                  aria-label={t(`appearance.icons.${iconName}`)}
                  aria-checked={iconName === icon}
                  className="w-1/5 items-center"
                  onPress={() => form.setValue("icon", iconName)}
                >
                  <View
                    className={`rounded-card border-2 p-1 ${iconName === icon ? "border-textStrong" : "border-transparent"}`}
                  >
                    <HabitIconTile habit={{ icon: iconName, color }} size={isCompact ? 44 : 52} />
                  </View>
                </Touchable>
              ))}
            </View>
          </Section>
          <Button label={t("common:done")} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
