import { router, usePathname } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard } from "react-native";
import { useFeedback } from "../../context/FeedbackContext";
import { useRuntime } from "../../context/RuntimeContext";
import { useDeleteAllData } from "../settings/useDeleteAllData";
import { useBackHandler } from "../useBackHandler";
import { usePinVerification } from "./usePinVerification";

export function useLockScreen() {
  const { t } = useTranslation("pin");
  const { pinLock } = useRuntime();
  const { requestConfirmation } = useFeedback();
  const { verify, error, lockoutSecondCount } = usePinVerification(pinLock.unlock);
  const { isDeleting, confirmDeleteAll } = useDeleteAllData({
    onDeleted: () => router.dismissTo("/onboarding"),
  });
  const pathname = usePathname();

  // Back must not act on the hidden screens.
  useBackHandler(true, () => BackHandler.exitApp());
  // A hidden screen may have a focused field, also one that a link has just opened.
  useEffect(() => Keyboard.dismiss(), [pathname]);

  function explainForgottenPin() {
    requestConfirmation({
      title: t("forgot.title"),
      message: t("forgot.message"),
      confirmLabel: t("settings:deleteAll.title"),
      cancelLabel: t("forgot.cancel"),
      isDestructive: true,
      onConfirm: confirmDeleteAll,
    });
  }

  return {
    pinPadProps: { error, lockoutSecondCount, onComplete: verify },
    isOnCrisisRoute: pathname === "/crisis",
    isDeleting,
    explainForgottenPin,
  };
}
