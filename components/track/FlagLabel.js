import { View } from "react-native";
import { Icon } from "../ui/Icon";
import { Typography } from "../ui/Typography";

/** A short, gentle warning inside a card or footer. */
export function FlagLabel({ icon, message, className = "" }) {
  return (
    <View
      accessible
      className={`flex-row items-center gap-2 rounded-control bg-warningTint px-3 py-2 ${className}`}
    >
      <Icon icon={icon} size={16} tone="warning" />
      <Typography variant="detail" tone="textStrong" className="shrink">
        {message}
      </Typography>
    </View>
  );
}
