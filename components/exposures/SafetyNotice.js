import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { Notice } from "../ui/Notice";

export function SafetyNotice() {
  const { t } = useTranslation("exposures");
  return <Notice tone="therapy" icon={ShieldCheck} message={t("safety")} />;
}
