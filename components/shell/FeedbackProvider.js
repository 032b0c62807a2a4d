import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { useMemo, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { toast, Toaster } from "sonner-native";
import { FeedbackContext } from "../../context/FeedbackContext";
import { useRuntime } from "../../context/RuntimeContext";
import { selectIsContentHidden, useLockState } from "../../hooks/pin/useLockState";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";
import { Toast } from "../ui/Toast";

const TOAST_DURATION_MS = 5000;
// Clears the tab bar and a pinned footer button.
const TOAST_BOTTOM_OFFSET = 80;

function showToast({ onAction, ...toastProps }) {
  function handleAction() {
    toast.dismiss();
    onAction();
  }
  toast.dismiss();
  toast.custom(<Toast {...toastProps} onAction={handleAction} />, { duration: TOAST_DURATION_MS });
}

/** Provides useFeedback, and draws the sheets of `children` inside its own parent view. */
export function FeedbackScope({ children }) {
  const { pinLock } = useRuntime();
  const [confirmation, setConfirmation] = useState(null);
  const feedback = useMemo(
    () => ({
      showToast(toastProps) {
        showToast(toastProps);
        if (pinLock.state.getState().isLocked) return;
        AccessibilityInfo.announceForAccessibility(toastProps.message);
      },
      requestConfirmation: setConfirmation,
      dismissFeedback() {
        toast.dismiss();
        setConfirmation(null);
      },
    }),
    [pinLock],
  );

  return (
    <FeedbackContext value={feedback}>
      <BottomSheetModalProvider>
        {children}
        {confirmation && (
          <ConfirmationSheet
            key={confirmation.title}
            {...confirmation}
            onClose={() => setConfirmation(null)}
          />
        )}
      </BottomSheetModalProvider>
    </FeedbackContext>
  );
}

export function FeedbackProvider({ children }) {
  const insets = useSafeAreaInsets();
  const isContentHidden = useLockState(selectIsContentHidden);
  return (
    <>
      <FeedbackScope>{children}</FeedbackScope>
      {/* On iOS the Toaster is a window overlay, which no lock view can cover. */}
      {!isContentHidden && (
        <Toaster position="bottom-center" offset={insets.bottom + TOAST_BOTTOM_OFFSET} />
      )}
    </>
  );
}
