import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { CARD_SURFACE_CLASS } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { Touchable } from "../ui/Touchable";
import { Typography } from "../ui/Typography";

/** `layout` is "row" (full width), "inline" (title beside the icon) or "stacked" (title below it). */
export function ToolTile({ layout, icon, tone, title, detail, onPress }) {
  const touchableProps = { "aria-label": `${title}, ${detail}`, onPress };

  if (layout === "row") {
    return (
      <Touchable
        {...touchableProps}
        className={`w-full flex-row items-center gap-2.5 p-3 ${CARD_SURFACE_CLASS}`}
      >
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1 gap-0.5">
          <Typography variant="control">{title}</Typography>
          <Typography variant="detail">{detail}</Typography>
        </View>
        <Icon icon={ChevronRight} size={18} tone="textSubtle" />
      </Touchable>
    );
  }
  return (
    <Touchable {...touchableProps} className={`grow basis-2/5 gap-1.5 p-3 ${CARD_SURFACE_CLASS}`}>
      <View className={layout === "inline" ? "flex-row items-center gap-2.5" : "gap-2.5"}>
        <IconTile icon={icon} tone={tone} />
        <Typography variant="control" className="shrink">
          {title}
        </Typography>
      </View>
      <Typography variant="detail">{detail}</Typography>
    </Touchable>
  );
}
