import { View } from "react-native";
import { useTheme } from "../../context/ThemeContext";
import { DAY_LEVEL_STYLES } from "./dayLevels";

const EMPTY_STYLE = { tone: "divider" };
const OPEN_TODAY_STYLE = { tone: "controlBorder", isOutlined: true };

export function DayDots({ dayLevels }) {
  const { colors } = useTheme();
  return (
    <View className="flex-row gap-1.5">
      {dayLevels.map(({ date, level }, index) => {
        const isToday = index === dayLevels.length - 1;
        const { tone, isOutlined } =
          DAY_LEVEL_STYLES[level] ?? (isToday ? OPEN_TODAY_STYLE : EMPTY_STYLE);
        return (
          <View
            key={date}
            className="h-2.5 w-2.5 rounded-full border"
            style={{
              borderColor: colors[tone],
              backgroundColor: isOutlined ? undefined : colors[tone],
            }}
          />
        );
      })}
    </View>
  );
}
