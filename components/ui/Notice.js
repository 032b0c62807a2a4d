import { View } from "react-native";
import { useTheme } from "../../context/ThemeContext";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { Typography } from "./Typography";

/** A tinted message with an optional action. */
export function Notice({ tone = "calm", icon, title, message, actionLabel, onAction }) {
  const { colors } = useTheme();
  return (
    <View
      className={`flex-row gap-3 rounded-card px-4 pt-3.5 ${actionLabel ? "" : "pb-3.5"}`}
      style={{ backgroundColor: colors[`${tone}Tint`] }}
    >
      {icon && <Icon icon={icon} tone={tone} />}
      <View className="flex-1">
        {title && <Typography variant="control">{title}</Typography>}
        {message && <Typography tone={title ? "textBody" : "textStrong"}>{message}</Typography>}
        {actionLabel && (
          <Touchable aria-label={actionLabel} className="justify-center py-3" onPress={onAction}>
            <Typography variant="control" tone={tone}>
              {actionLabel}
            </Typography>
          </Touchable>
        )}
      </View>
    </View>
  );
}
