import { FlexWidget } from "react-native-android-widget";
import { RADIUS } from "../design/theme";
import { CENTERED_STYLE, WidgetIconTile, WidgetSvg, WidgetText } from "./primitives";
import { createCairnSvg, createIconSvg } from "./svgMarkup";

export const LOG_BRONZE_CLICK_ACTION = "LOG_BRONZE";

const CONTROL_HEIGHT = 38;

function createButtonSvg(tier, colors) {
  if (tier) return createIconSvg("check", colors.onAction);
  return createCairnSvg((stoneTier) => ({
    fill: colors.bronze,
    opacity: stoneTier === "bronze" ? 1 : 0.2,
  }));
}

// A logged row keeps its click action, because after midnight it may show yesterday's log.
function BronzeButton({ row, colors, isCompact }) {
  const { habitId, tier, tierLabel, buttonLabel } = row;
  const surfaceStyle = {
    ...CENTERED_STYLE,
    flexDirection: "row",
    flexGap: 6,
    width: isCompact ? 48 : 92,
    height: CONTROL_HEIGHT,
    borderRadius: RADIUS.control,
    backgroundColor: tier ? colors[tier] : colors.inset,
  };
  return (
    <FlexWidget
      clickAction={LOG_BRONZE_CLICK_ACTION}
      clickActionData={{ habitId }}
      accessibilityLabel={buttonLabel}
      style={{ ...CENTERED_STYLE, height: "match_parent", borderRadius: RADIUS.control }}
    >
      <FlexWidget style={surfaceStyle}>
        <WidgetSvg svg={createButtonSvg(tier, colors)} size={16} />
        {!isCompact && (
          <WidgetText
            text={tierLabel}
            weight={600}
            color={tier ? colors.onAction : colors.bronze}
          />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}

export function HabitRow({ row, colors, height, isCompact }) {
  return (
    <FlexWidget
      style={{
        width: "match_parent",
        height,
        flexDirection: "row",
        alignItems: "center",
        flexGap: 10,
      }}
    >
      <WidgetIconTile icon={row.icon} tone={row.color} size={CONTROL_HEIGHT} colors={colors} />
      <FlexWidget style={{ flex: 1, width: 0 }}>
        <WidgetText text={row.title} fontSize={14} weight={600} color={colors.textStrong} />
        {row.detail && !isCompact && (
          <WidgetText text={row.detail} fontSize={12} color={colors.textBody} />
        )}
      </FlexWidget>
      <BronzeButton row={row} colors={colors} isCompact={isCompact} />
    </FlexWidget>
  );
}
