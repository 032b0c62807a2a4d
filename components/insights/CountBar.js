import { View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { useTheme } from "../../context/ThemeContext";
import { Typography } from "../ui/Typography";

const MAX_SEGMENT_COUNT = 14;

/**
 * A `label`, its `count` and a bar. The bar has one segment per unit while `maximumCount`, the
 * largest count in the list, allows it.
 */
export function CountBar({ label, count, maximumCount, tone, accessibleLabel }) {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const segmentFractions =
    maximumCount <= MAX_SEGMENT_COUNT
      ? Array(count).fill(1 / MAX_SEGMENT_COUNT)
      : [count / maximumCount];
  return (
    <View accessible role="img" aria-label={accessibleLabel} className="gap-1.5">
      <View className="flex-row items-baseline gap-3">
        <Typography tone="textStrong" className="flex-1">
          {label}
        </Typography>
        <Typography variant="control">{formatNumber(count)}</Typography>
      </View>
      <View className="-mr-1 flex-row">
        {segmentFractions.map((fraction, index) => (
          <View key={index} className="pr-1" style={{ width: `${fraction * 100}%` }}>
            <View className="h-2 rounded-full" style={{ backgroundColor: colors[tone] }} />
          </View>
        ))}
      </View>
    </View>
  );
}
