import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { Typography } from "./Typography";

const ROW_CLASS = "min-h-14 flex-row items-center gap-3 px-4 py-3";

/**
 * One row of a RowGroup. With `onPress` it is a button with a chevron, unless `trailing` is given.
 * `leading` replaces `icon`. `maxLineCount` truncates user text in a list.
 */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  tone,
  maxLineCount,
  onPress,
  ...touchableProps
}) {
  const isCompact = useIsCompactLayout();
  const valueText = value && (
    <Typography className={isCompact ? "" : "max-w-[50%] text-right"}>{value}</Typography>
  );
  const content = (
    <>
      {leading ?? (icon && <Icon icon={icon} tone={tone ?? "textBody"} />)}
      <View className="flex-1 gap-0.5">
        <Typography variant="control" tone={tone} numberOfLines={maxLineCount}>
          {title}
        </Typography>
        {Boolean(subtitle) && (
          <Typography variant="detail" numberOfLines={maxLineCount}>
            {subtitle}
          </Typography>
        )}
        {isCompact && Boolean(value) && valueText}
      </View>
      {!isCompact && Boolean(value) && valueText}
      {trailing ?? (onPress && <Icon icon={ChevronRight} size={18} tone="textSubtle" />)}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(", ")}
      {...touchableProps}
      className={ROW_CLASS}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}
