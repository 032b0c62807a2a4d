import { router, usePathname } from "expo-router";
import { useEffect } from "react";
import { BackHandler, Keyboard } from "react-native";
import { useRuntime } from "../../context/RuntimeContext";
import { useDeleteAllData } from "../settings/useDeleteAllData";
import { useBackHandler } from "../useBackHandler";
import { usePinVerification } from "./usePinVerification";

export function useLockScreen() {
  const { pinLock } = useRuntime();
  const { verify, error, lockoutSecondCount } = usePinVerification(pinLock.unlock);
  const { isDeleting, deleteAll } = useDeleteAllData({
    onDeleted: () => router.dismissTo("/onboarding"),
  });
  const pathname = usePathname();

  // Back must not act on the hidden screens.
  useBackHandler(true, () => BackHandler.exitApp());

  // A hidden screen may have a focused field.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return {
    pinPadProps: { error, lockoutSecondCount, onComplete: verify },
    isOnCrisisRoute: pathname === "/crisis",
    isDeleting,
    deleteAll,
  };
}
