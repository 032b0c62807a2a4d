import { View } from "react-native";
import { selectIsContentHidden, useLockState } from "../../hooks/pin/useLockState";
import { useScreenPrivacy } from "../../hooks/pin/useScreenPrivacy";
import { FeedbackScope } from "../shell/FeedbackProvider";
import { CairnMark } from "../ui/CairnMark";
import { LockScreen } from "./LockScreen";

const VISIBLE_STYLE = { flex: 1 };
// With display: "none", iOS would destroy the native views and their scroll positions.
const HIDDEN_STYLE = { flex: 1, opacity: 0, pointerEvents: "none" };

// A hidden field with autoFocus would otherwise open the keyboard over the keypad.
function blurTarget(event) {
  event.target.blur();
}

/**
 * Hides `children` while the app is locked or in the app switcher. They stay mounted, so links
 * navigate and forms keep their values. Their sheets open in a FeedbackScope of their own, which is
 * hidden with them; the lock screen's sheets open in the outer one.
 */
export function PinGate({ children }) {
  const isLocked = useLockState((state) => state.isLocked);
  const isHidden = useLockState(selectIsContentHidden);
  const forgottenPinCount = useLockState((state) => state.forgottenPinCount);
  useScreenPrivacy();

  return (
    <View collapsable={false} className="flex-1">
      <View
        collapsable={false}
        aria-hidden={isHidden}
        onFocus={isLocked ? blurTarget : undefined}
        style={isHidden ? HIDDEN_STYLE : VISIBLE_STYLE}
      >
        {/* A new key discards the screens and sheets that still hold deleted records. */}
        <FeedbackScope key={forgottenPinCount}>{children}</FeedbackScope>
      </View>
      {isLocked && <LockScreen />}
      {isHidden && !isLocked && (
        <View className="absolute inset-0 items-center justify-center bg-canvas">
          <CairnMark size={120} />
        </View>
      )}
    </View>
  );
}
