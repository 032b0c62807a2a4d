import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { useMemo, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { toast, Toaster } from "sonner-native";
import { FeedbackContext } from "../../context/FeedbackContext";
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
  AccessibilityInfo.announceForAccessibility(toastProps.message);
}

export function FeedbackProvider({ children }) {
  const insets = useSafeAreaInsets();
  const [confirmation, setConfirmation] = useState(null);
  const feedback = useMemo(
    () => ({
      showToast,
      requestConfirmation: setConfirmation,
      dismissFeedback() {
        toast.dismiss();
        setConfirmation(null);
      },
    }),
    [],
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
      <Toaster position="bottom-center" offset={insets.bottom + TOAST_BOTTOM_OFFSET} />
    </FeedbackContext>
  );
}
