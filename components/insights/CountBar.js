import { View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { useTheme } from "../../context/ThemeContext";
import { Typography } from "../ui/Typography";

const MAX_SEGMENT_COUNT = 14;
// MAX_SEGMENT_COUNT segments with their margins fill the row.
const UNIT_SEGMENT_STYLE = { width: "6%", marginRight: "1.14%" };

/**
 * A `label`, its `count` and a bar. The bar has one segment per unit while `maximumCount`, the
 * largest count in the list, allows it.
 */
export function CountBar({ label, count, maximumCount, tone, accessibleLabel }) {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const segmentStyles =
    maximumCount <= MAX_SEGMENT_COUNT
      ? Array(count).fill(UNIT_SEGMENT_STYLE)
      : [{ width: `${(count / maximumCount) * 100}%` }];
  return (
    <View accessible role="img" aria-label={accessibleLabel} className="gap-1.5">
      <View className="flex-row items-baseline gap-3">
        <Typography tone="textStrong" className="flex-1">
          {label}
        </Typography>
        <Typography variant="control">{formatNumber(count)}</Typography>
      </View>
      <View className="flex-row">
        {segmentStyles.map((style, index) => (
          <View
            key={index}
            className="h-2 rounded-full"
            style={[style, { backgroundColor: colors[tone] }]}
          />
        ))}
      </View>
    </View>
  );
}
