import { router } from "expo-router";
import Calendar from "lucide-react-native/icons/calendar";
import PackagePlus from "lucide-react-native/icons/package-plus";
import Pill from "lucide-react-native/icons/pill";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { isLowStock } from "../../domain/medications/stock";
import { useLastTakenText } from "../../hooks/medications/useLastTakenText";
import { useMedicationTexts } from "../../hooks/medications/useMedicationTexts";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { Typography } from "../ui/Typography";
import { RefillSheet } from "./RefillSheet";

export function MedicationSummary({ medication }) {
  const { t } = useTranslation("medications");
  const { formatRelativeDate } = useFormatters();
  const { id, name, refillDate, isStopped } = medication;
  const { scheduleText, stockText } = useMedicationTexts(medication);
  const lastTakenText = useLastTakenText(id);
  const isCompact = useIsCompactLayout();
  const [isRefillOpen, setIsRefillOpen] = useState(false);
  return (
    <>
      <View className={`gap-3 pb-1 ${isCompact ? "" : "flex-row items-center"}`}>
        <IconTile icon={Pill} tone={isStopped ? "textSubtle" : "progress"} size={56} />
        <View className="shrink">
          <Typography variant="prompt" role="heading">
            {name}
          </Typography>
          <Typography>{scheduleText}</Typography>
        </View>
      </View>
      {!isStopped && (
        <RowGroup>
          <ListRow
            icon={Plus}
            title={t("dose.add")}
            subtitle={lastTakenText}
            onPress={() => router.navigate(`/medications/${id}/dose`)}
          />
          <ListRow
            icon={PackagePlus}
            tone={isLowStock(medication) ? "warning" : undefined}
            title={t("refill.open")}
            subtitle={stockText}
            onPress={() => setIsRefillOpen(true)}
          />
          {refillDate !== null && (
            <ListRow
              icon={Calendar}
              title={t("fields.refillDate")}
              value={formatRelativeDate(refillDate)}
            />
          )}
        </RowGroup>
      )}
      {isRefillOpen && (
        <RefillSheet medication={medication} onClose={() => setIsRefillOpen(false)} />
      )}
    </>
  );
}
