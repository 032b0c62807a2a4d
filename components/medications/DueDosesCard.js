import Check from "lucide-react-native/icons/check";
import Pill from "lucide-react-native/icons/pill";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useOpenSlots } from "../../hooks/medications/useOpenSlots";
import { useRecords } from "../../hooks/useRecords";
import { Icon } from "../ui/Icon";
import { ProgressRing } from "../ui/ProgressRing";
import { RowGroup } from "../ui/RowGroup";
import { Typography } from "../ui/Typography";
import { DoseRow } from "./DoseRow";

function OpenSlotList() {
  const { t } = useTranslation("medications");
  const slots = useOpenSlots();
  const markedCount = slots.filter((slot) => slot.logs.length > 0).length;
  return (
    <RowGroup>
      <View className="flex-row items-center gap-3 p-4">
        <ProgressRing aria-hidden progress={markedCount / slots.length} size={48} strokeWidth={4}>
          <Icon icon={markedCount === slots.length ? Check : Pill} tone="progress" />
        </ProgressRing>
        <View className="flex-1">
          <Typography variant="heading" role="heading">
            {t("today.title")}
          </Typography>
          <Typography variant="detail">
            {t("today.progress", { markedCount, totalCount: slots.length })}
          </Typography>
        </View>
      </View>
      {slots.map((slot) => (
        <DoseRow key={slot.id} medication={slot.medication} slot={slot} />
      ))}
    </RowGroup>
  );
}

/** Today's scheduled doses. It renders nothing when no current medication has a time. */
export function DueDosesCard() {
  const hasSchedule = useRecords("medications").some(
    ({ isStopped, times }) => !isStopped && times.length > 0,
  );
  return hasSchedule ? <OpenSlotList /> : null;
}
