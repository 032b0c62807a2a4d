import { View } from "react-native";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { CARD_SURFACE_CLASS } from "./Card";
import { Typography } from "./Typography";

/** A row of small figures. `metrics` is `[{ value, label }]`, both already formatted. */
export function MetricCards({ metrics }) {
  const isCompact = useIsCompactLayout();
  const itemClass = isCompact ? "flex-row flex-wrap items-baseline gap-x-2" : "flex-1";
  return (
    <View className={`gap-2 ${isCompact ? "" : "flex-row"}`}>
      {metrics.map(({ value, label }) => (
        <View
          key={label}
          accessible
          className={`py-3 pl-3 pr-1 ${itemClass} ${CARD_SURFACE_CLASS}`}
        >
          <Typography variant="prompt">{value}</Typography>
          <Typography variant="detail" className="shrink">
            {label}
          </Typography>
        </View>
      ))}
    </View>
  );
}
