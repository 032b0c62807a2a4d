import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { View } from "react-native";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { Typography } from "./Typography";

const SHADOW_STYLE = { boxShadow: "0 6px 24px rgba(0, 0, 0, 0.28)" };

/** `tone` is "progress" for a confirmation, or "warning" or "danger" for a problem. */
export function Toast({ message, tone = "progress", actionLabel, onAction }) {
  const isCompact = useIsCompactLayout();
  return (
    <View
      className={`mx-page rounded-card border border-controlBorder bg-inset px-4 ${isCompact ? "" : "flex-row gap-3"}`}
      style={SHADOW_STYLE}
    >
      <View className={`min-h-touch flex-row items-center gap-3 ${isCompact ? "" : "flex-1"}`}>
        <Icon icon={tone === "progress" ? CircleCheck : CircleAlert} tone={tone} />
        <Typography variant="control" weight={500} className="flex-1 py-3">
          {message}
        </Typography>
      </View>
      {actionLabel && (
        <Touchable
          aria-label={actionLabel}
          className={`min-w-touch justify-center ${isCompact ? "-mt-2 pb-2" : ""}`}
          onPress={onAction}
        >
          <Typography variant="control" weight={700} tone={tone} className="text-right">
            {actionLabel}
          </Typography>
        </Touchable>
      )}
    </View>
  );
}
