import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { View } from "react-native";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { Typography } from "./Typography";

const SHADOW_STYLE = { boxShadow: "0 6px 24px rgba(0, 0, 0, 0.28)" };

/** `tone` is "progress" for a confirmation, or "warning" or "danger" for a problem. */
export function Toast({ message, tone = "progress", actionLabel, onAction }) {
  return (
    <View
      className="mx-page min-h-touch flex-row items-center gap-3 rounded-card border border-controlBorder bg-inset px-4"
      style={SHADOW_STYLE}
    >
      <Icon icon={tone === "progress" ? CircleCheck : CircleAlert} tone={tone} />
      <Typography variant="control" weight={500} className="flex-1 py-3">
        {message}
      </Typography>
      {actionLabel && (
        <Touchable
          aria-label={actionLabel}
          className="min-w-touch max-w-[45%] justify-center"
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
