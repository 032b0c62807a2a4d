import { router } from "expo-router";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useTranslation } from "react-i18next";
import { IconButton } from "../ui/IconButton";

export function CrisisIconButton() {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={LifeBuoy}
      tone="danger"
      label={t("getHelpNow")}
      onPress={() => router.navigate("/crisis")}
    />
  );
}
