import PillBottle from "lucide-react-native/icons/pill-bottle";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { isLowStock } from "../../domain/medications/stock";
import { useMedicationTexts } from "../../hooks/medications/useMedicationTexts";
import { Notice } from "../ui/Notice";
import { RefillSheet } from "./RefillSheet";

export function LowStockNotice({ medication }) {
  const { t } = useTranslation("medications");
  const { stockText } = useMedicationTexts(medication);
  const [isRefillOpen, setIsRefillOpen] = useState(false);
  if (!isLowStock(medication)) return null;
  return (
    <>
      <Notice
        tone="warning"
        icon={PillBottle}
        title={t("stock.low", { name: medication.name })}
        message={stockText}
        actionLabel={t("refill.open")}
        onAction={() => setIsRefillOpen(true)}
      />
      {isRefillOpen && (
        <RefillSheet medication={medication} onClose={() => setIsRefillOpen(false)} />
      )}
    </>
  );
}
