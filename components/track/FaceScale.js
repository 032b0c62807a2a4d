import { View } from "react-native";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { FaceButtons } from "../checkIns/FaceButtons";
import { Typography } from "../ui/Typography";

/** FaceButtons under a heading that names the selected value. */
export function FaceScale({ label, value, getValueLabel, onChange }) {
  const isCompact = useIsCompactLayout();
  return (
    <View className="gap-3">
      <View
        className={isCompact ? "" : "flex-row flex-wrap items-baseline justify-between gap-x-3"}
      >
        <Typography variant="heading" className="shrink">
          {label}
        </Typography>
        <Typography variant="control" tone="therapy" className="shrink">
          {getValueLabel(value)}
        </Typography>
      </View>
      <FaceButtons label={label} value={value} getValueLabel={getValueLabel} onChange={onChange} />
    </View>
  );
}
