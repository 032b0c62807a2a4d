import { View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { useSelector } from "../../context/RuntimeContext";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { toggleItem } from "../../utils/collections";
import { listWeekdays } from "../../utils/dates";
import { Chip } from "../ui/Chip";
import { FieldError } from "../ui/FieldError";

export function WeekdayPicker({ value, error, onChange }) {
  const { formatWeekday } = useFormatters();
  const firstWeekday = useSelector((state) => state.deviceLocale.firstWeekday);
  const isCompact = useIsCompactLayout();
  return (
    <View className="gap-2">
      <View className={`flex-row gap-1 ${isCompact ? "flex-wrap" : ""}`}>
        {listWeekdays(firstWeekday).map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday, isCompact ? "weekdayShort" : "weekdayNarrow")}
            aria-label={formatWeekday(weekday)}
            isSelected={value.includes(weekday)}
            className={isCompact ? "min-w-16 grow" : "flex-1"}
            onPress={() => onChange(toggleItem(value, weekday).sort())}
          />
        ))}
      </View>
      <FieldError message={error} />
    </View>
  );
}
