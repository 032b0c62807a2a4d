import { View } from "react-native";
import { IconTile } from "./IconTile";
import { Typography } from "./Typography";

/** An icon tile beside a short explanation. */
export function FeatureRow({ icon, tone, title, message }) {
  return (
    <View className="flex-row items-start gap-3">
      <IconTile icon={icon} tone={tone} />
      <View className="min-h-11 flex-1 justify-center gap-0.5">
        <Typography variant="control">{title}</Typography>
        <Typography variant="detail">{message}</Typography>
      </View>
    </View>
  );
}
