import { View } from "react-native";
import { useTheme } from "../../context/ThemeContext";
import { Typography } from "../ui/Typography";

/** `items` is `[{ label, tone, isOutlined? }]`. */
export function ChartLegend({ items }) {
  const { colors } = useTheme();
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {items.map(({ label, tone, isOutlined }) => (
        <View key={label} className="shrink flex-row items-center gap-1.5">
          <View
            className="h-2.5 w-2.5 rounded-[3px] border"
            style={{
              borderColor: colors[tone],
              backgroundColor: isOutlined ? undefined : colors[tone],
            }}
          />
          <Typography variant="detail" className="shrink">
            {label}
          </Typography>
        </View>
      ))}
    </View>
  );
}
