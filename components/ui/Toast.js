import { View } from "react-native";
import { useTheme } from "../../context/ThemeContext";
import { Touchable } from "./Touchable";
import { Typography } from "./Typography";

export function Toast({ message, tone = "action", actionLabel, onAction }) {
  const { colors } = useTheme();
  return (
    <View
      className="mx-page min-h-touch flex-row items-center rounded-control pl-4"
      style={{ backgroundColor: colors[tone] }}
    >
      <Typography variant="control" weight={500} tone="onAction" className="flex-1 py-3 pr-4">
        {message}
      </Typography>
      {actionLabel && (
        <Touchable
          aria-label={actionLabel}
          className="max-w-[45%] justify-center pr-4"
          onPress={onAction}
        >
          <Typography variant="control" weight={700} tone="onAction">
            {actionLabel}
          </Typography>
        </Touchable>
      )}
    </View>
  );
}
