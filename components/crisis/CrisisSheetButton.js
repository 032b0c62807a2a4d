import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { CrisisCard } from "./CrisisCard";

/** The header of a screen that cannot navigate to /crisis: the lock and the error screens. */
export function CrisisSheetButton({ isInitiallyOpen = false }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return (
    <View className="flex-row justify-end px-page py-2">
      <Button
        isPill
        variant="outline"
        icon={LifeBuoy}
        iconTone="danger"
        label={t("getHelpNow")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t("getHelpNow")} onClose={() => setIsOpen(false)}>
          <CrisisCard />
        </Sheet>
      )}
    </View>
  );
}
