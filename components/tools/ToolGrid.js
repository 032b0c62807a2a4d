import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { PAGE_INSET } from "../../design/theme";
import { useToolDetails } from "../../hooks/tools/useToolDetails";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { Section } from "../ui/Section";
import { TOOL_GROUPS } from "./toolCatalog";
import { ToolTile } from "./ToolTile";

const TILE_GAP = 8;
const TILE_INSET = 26;
const INLINE_ICON_WIDTH = 54;
const TITLE_CHARACTER_WIDTH = 8.4;

/** Returns the most compact ToolTile layout in which no word of `titles` has to break. */
function getTileLayout(titles, { width, fontScale }) {
  const words = titles.flatMap((title) => title.split(/[ -]/));
  const longestWordLength = Math.max(...words.map((word) => word.length));
  const wordWidth = longestWordLength * TITLE_CHARACTER_WIDTH * fontScale;
  const contentWidth = (width - 2 * PAGE_INSET - TILE_GAP) / 2 - TILE_INSET;
  if (wordWidth + INLINE_ICON_WIDTH <= contentWidth) return "inline";
  return wordWidth <= contentWidth ? "stacked" : "row";
}

export function ToolGrid() {
  const { t } = useTranslation("tools");
  const detailById = useToolDetails();
  const halfWidthTitles = TOOL_GROUPS.flatMap(({ tools }) => tools)
    .filter(({ isFullWidth }) => !isFullWidth)
    .map(({ id }) => t(`tiles.${id}.title`));
  const dimensions = useWindowDimensions();
  const layout = useIsCompactLayout() ? "row" : getTileLayout(halfWidthTitles, dimensions);

  return (
    <View className="-mt-2 gap-0.5">
      {TOOL_GROUPS.map((group) => (
        <Section key={group.id} title={t(`groups.${group.id}`)}>
          <View className="flex-row flex-wrap" style={{ gap: TILE_GAP }}>
            {group.tools.map(({ id, icon, isFullWidth }) => (
              <ToolTile
                key={id}
                layout={isFullWidth ? "row" : layout}
                icon={icon}
                tone={group.tone}
                title={t(`tiles.${id}.title`)}
                detail={detailById[id] ?? t(`tiles.${id}.detail`)}
                onPress={() => router.navigate(`/${id}`)}
              />
            ))}
          </View>
        </Section>
      ))}
    </View>
  );
}
