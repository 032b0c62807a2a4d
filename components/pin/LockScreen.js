import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useLockScreen } from "../../hooks/pin/useLockScreen";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { CrisisSheetButton } from "../crisis/CrisisSheetButton";
import { Button } from "../ui/Button";
import { CairnMark } from "../ui/CairnMark";
import { ScreenLayout } from "../ui/ScreenLayout";
import { ForgottenPinSheet } from "./ForgottenPinSheet";
import { PinPad } from "./PinPad";

export function LockScreen() {
  const { t } = useTranslation("pin");
  const { pinPadProps, isOnCrisisRoute, isDeleting, deleteAll } = useLockScreen();
  const [isForgottenPinOpen, setIsForgottenPinOpen] = useState(false);
  const isCompact = useIsCompactLayout();
  return (
    <View role="dialog" aria-modal aria-label={t("locked")} className="absolute inset-0">
      <ScreenLayout
        isCentered
        header={<CrisisSheetButton key={isOnCrisisRoute} isInitiallyOpen={isOnCrisisRoute} />}
      >
        {!isCompact && (
          <View className="items-center pb-2">
            <CairnMark size={64} />
          </View>
        )}
        <PinPad title={t("enter")} {...pinPadProps} />
        <Button
          isPill
          variant="plain"
          label={t("forgot.action")}
          isBusy={isDeleting}
          onPress={() => setIsForgottenPinOpen(true)}
        />
      </ScreenLayout>
      {isForgottenPinOpen && (
        <ForgottenPinSheet onDelete={deleteAll} onClose={() => setIsForgottenPinOpen(false)} />
      )}
    </View>
  );
}
